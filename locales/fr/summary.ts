export const summary = {
  title: "Tableau de chasse",
  open: "Voir le tableau de chasse",
  participants_one: "participant",
  participants_other: "participants",
  liveSince: "depuis {{start}}",
  nothingShot: "Aucun animal prélevé",
  tags_one: "bracelet {{tagNumber}}",
  tags_other: "{{count}} bracelets",
  reports: "Annonces",
  add: "Ajouter un animal",
  publish: "Publier",
  share: "Partager les totaux",
  map: "Carte des annonces",
  openMap: "Agrandir la carte",
  outdated:
    "Ce tableau n’a pas pu être mis à jour : il peut manquer des annonces.",
  empty: {
    title: "Aucun animal annoncé",
    message:
      "Ajoutez ce qui a été vu ou prélevé, pour vous ou pour un autre chasseur.",
  },
  search: {
    openCount_one: "{{count}} animal blessé à rechercher",
    openCount_other: "{{count}} animaux blessés à rechercher",
    open: "À rechercher",
    found: "Retrouvé",
    not_found: "Non retrouvé",
    foundHint: "Compté parmi les prélevés",
  },
  sex: { unknown: "Inconnu", male: "Mâle", female: "Femelle" },
  report: {
    title: "Annonce",
    unknownHunter: "Chasseur inconnu",
    author: "Annoncé par {{name}}",
    weight: "Poids",
    correct: "Corriger",
    deleteTitle: "Supprimer cette annonce ?",
    deleteMessage:
      "Elle disparaîtra du tableau, de la carte et de la discussion, pour tous les participants.",
  },
  form: {
    correctTitle: "Corriger l’annonce",
    hunterSearch: "Nom du chasseur",
    otherHunter: "Choisir « {{name}} »",
    guest: "Sans compte Layon",
    selectPosition: "Placer sur la carte",
    positionRequired: "Placez l’animal sur la carte.",
    weight: "Poids en kg (facultatif)",
    invalidWeight:
      "Saisissez un poids comme 42,5, de {{maxWeightKg}} kg au plus.",
    tagNumber: "Numéro de bracelet (facultatif)",
  },
  columns: {
    date: "Date",
    time: "Annoncé à",
    hunt: "Chasse",
    territory: "Territoire",
    species: "Espèce",
    outcome: "Résultat",
    count: "Nombre",
    search: "Recherche",
    hunter: "Chasseur",
    position: "Position",
    sex: "Sexe",
    weightKg: "Poids (kg)",
    tagNumber: "Bracelet",
    note: "Note",
  },
  outbox: {
    correctReport: "Correction d’une annonce",
    setSearchOutcome: "Recherche d’un animal blessé",
    deleteReport: "Suppression d’une annonce",
  },
  errors: {
    report_not_found: "Cette annonce n’est plus disponible.",
    not_report_editor:
      "Seuls son auteur, le chasseur concerné et l’organisateur peuvent modifier cette annonce.",
    report_not_wounded:
      "Cette annonce a été corrigée : l’animal n’est plus indiqué comme blessé.",
    hunter_not_in_hunt:
      "Ce chasseur ne fait plus partie de la chasse. Corrigez l’annonce.",
  },
};
