export const observations = {
  title: "Mes observations",
  photo: "Photo de l’observation",
  recipients:
    "Vos observations sont lues par les modérateurs de Layon. Elles ne sont transmises à aucune autorité.",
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
  empty: {
    title: "Devenez sentinelle",
    message:
      "Dégâts de gibier, animal malade, incident : notez ce que vous voyez sur le terrain, même sans réseau.",
  },
  form: {
    title: "Nouvelle observation",
    descriptionAndPhoto: "Description et photo",
    description: "Description",
    descriptionHint: "Qu’avez-vous observé ?",
    changePhoto: "Changer ou retirer la photo",
    recipients: "Pour les modérateurs de Layon, pas les autorités.",
    draftInProgress: "Envoyez ou effacez d’abord ce brouillon.",
    advice: {
      disease_or_death:
        "Ne touchez pas l’animal. Prévenez vous-même votre fédération ou le service de la faune.",
      incident:
        "Layon ne prévient pas les secours. En cas d’urgence, appelez le 112.",
    },
    missing: {
      category: "Choisissez une catégorie pour envoyer.",
      position: "Il faut une position pour envoyer.",
      confirmation: "Confirmez ou déplacez le repère pour envoyer.",
    },
  },
  position: {
    pin: "Lieu de l’observation",
    confirm: "Confirmer",
    move: "Déplacer le repère",
    followGps: "Utiliser ma position actuelle",
    place: "Placer le repère à la main",
    allow: "Autoriser la localisation",
    notPermitted: {
      title: "Localisation non autorisée",
      message:
        "Autorisez-la pour situer cette observation, ou placez le repère sur la carte.",
    },
    searching: {
      title: "Recherche de votre position…",
      message: "Vérifiez que la localisation du téléphone est activée.",
    },
    accurate: { title: "Votre position", message: "Précise à {{accuracy}}." },
    inaccurate: {
      title: "GPS imprécis ({{accuracy}}).",
      message: "Vérifiez le repère.",
    },
    restored: {
      title: "Position enregistrée",
      message: "Relevée au début de votre saisie.",
    },
    confirmed: {
      title: "Repère confirmé",
      message: "Vous pouvez encore le déplacer.",
    },
  },
  discardMessage: "Sa description, sa photo et sa position seront effacées.",
  outbox: { createObservation: "Observation" },
};
