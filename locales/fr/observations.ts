export const observations = {
  photo: "Photo de l’observation",
  categories: {
    wildlife_damage: "Dégâts de gibier",
    disease_or_death: "Animal malade ou mort",
    incident: "Incident",
    other: "Autre",
  },
  statuses: {
    submitted: "Envoyée",
    received: "Prise en compte",
    closed: "Clôturée",
  },
};
