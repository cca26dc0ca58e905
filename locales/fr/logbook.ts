export const logbook = {
  title: "Carnet de chasse",
  season: "Saison {{season}}",
  seasonPeriod: "Du 1er juillet au 30 juin",
  outingCount_one: "sortie",
  outingCount_other: "sorties",
  outings: "Sorties",
  chart: "Par espèce",
  noReport: "Aucune annonce",
  export: "Exporter la saison en CSV",
  outdated_one:
    "{{count}} sortie reste à télécharger : les totaux peuvent être incomplets.",
  outdated_other:
    "{{count}} sorties restent à télécharger : les totaux peuvent être incomplets.",
  empty: {
    title: "Votre carnet est vide",
    message:
      "Après chaque chasse, votre sortie et vos annonces s’inscrivent ici.",
    action: "Ouvrir l’agenda",
  },
};
