export const maps = {
  baseLayer: "Fond de carte",
  layers: {
    satellite: "Satellite",
    cadastre: "Cadastre",
    topographic: "1:25\u00a0000",
    relief: "Relief",
  },
  scale: "Échelle : {{distance}}",
  ownPosition: "Votre position",
  lastOwnPosition: "Votre dernière position connue",
  noToken: {
    title: "Carte indisponible",
    message:
      "Cette version de Layon n’a pas de clé Mapbox (MAPBOX_ACCESS_TOKEN). Le reste de l’application fonctionne.",
  },
  noCadastre: {
    label: "Pas de cadastre ici",
    message:
      "Aucun cadastre n’est configuré pour cette zone : la carte s’affiche sans les parcelles.",
  },
  offline: {
    map: "Carte hors ligne",
    ready: "Carte prête hors ligne",
    fallbackLabel: "affiché faute de réseau",
    fallbackMessage:
      "Ce fond n’est pas téléchargé. Le fond {{layerName}} le remplace jusqu’au retour du réseau.",
    zoomLabel: "zoomez pour voir le terrain",
    onlineOnly:
      "Les données « {{attribution}} » ne sont pas téléchargeables : elles manqueront sans réseau.",
    territoryTitle: "{{name}} hors ligne",
    download: "Télécharger la carte",
    estimate: "{{layerName}} · environ {{size}}",
    downloadAll: "Tout télécharger · {{size}}",
    notDownloadable: "Non téléchargeable pour cette zone",
    waiting: "En attente",
    waitingForNetwork: "En attente de réseau",
    states: {
      queued: "{{size}} sur {{totalSize}}",
      paused: "En pause · {{size}}",
      complete: "Téléchargé · {{size}}",
      partial: "Un secteur seulement · {{size}}",
      outdated: "Incomplète, à mettre à jour",
    },
    actions: {
      pause: "Mettre en pause : {{layerName}}",
      resume: "Reprendre : {{layerName}}",
      retry: "Réessayer : {{layerName}}",
      update: "Mettre à jour : {{layerName}}",
      cancel: "Annuler : {{layerName}}",
      delete: "Supprimer : {{layerName}}",
    },
    territoryProblems: {
      empty: "Ce territoire n’a encore ni limite ni point.",
      tooLarge: "Ce territoire dépasse la limite de 50\u00a0000\u00a0ha.",
    },
    visibleArea: "Le téléchargement porte sur la zone affichée.",
    zoomIn:
      "Zoomez sur le secteur à télécharger (50\u00a0000\u00a0ha au plus).",
    deleteTitle: "Supprimer cette carte ?",
    deleteMessage:
      "Le fond {{layerName}} de ce territoire ne s’affichera plus sans réseau.",
  },
  storage: {
    title: "Cartes hors ligne",
    summary:
      "de cartes sur ce téléphone. Chacune couvre son territoire et 500\u00a0m autour, même sans réseau.",
    emptyTitle: "Aucune carte hors ligne",
    emptyMessage:
      "Créez un territoire, puis téléchargez sa carte pour l’avoir sous les yeux même sans réseau.",
    openMap: "Ouvrir la carte",
  },
  errors: {
    offline_area_too_large:
      "Un téléchargement est limité à 50\u00a0000\u00a0ha.",
    tiles_unreachable: "Échec : le serveur de cartes ne répond pas.",
    tiles_refused: "Échec : refusé par le serveur de cartes.",
    tiles_not_stored: "Échec : libérez de la place sur le téléphone.",
  },
  location: {
    locate: "Centrer sur ma position",
    allow: "Autoriser la localisation",
    searching: "Recherche de votre position",
    deniedTitle: "Localisation non autorisée",
    deniedMessage:
      "Dans les réglages du téléphone, ouvrez Layon, puis autorisez la position exacte.",
    timeoutTitle: "Position introuvable",
    timeoutMessage:
      "Vérifiez que la localisation du téléphone est activée. Sous un couvert dense, le GPS peut tarder.",
  },
  pinPicker: {
    hint: "Déplacez la carte sous le repère.",
    zoomHint: "Zoomez pour bien placer le repère.",
    confirm: "Valider la position",
  },
};
