export const maps = {
  baseLayer: "Fond de carte",
  layers: {
    satellite: "Satellite",
    cadastre: "Cadastre",
    topographic: "1:25\u00a0000",
    relief: "Relief",
  },
  featureKinds: {
    drive: "Traque",
    stand: "Poste",
    feeder: "Agrainoir",
    hide: "Affût",
    animal: "Animal",
    habitat: "Habitat",
    other: "Point",
  },
  scale: "Échelle : {{distance}}",
  ownPosition: "Votre position",
  noToken: {
    title: "Carte indisponible",
    message:
      "Cette version de Layon n’a pas de clé Mapbox (MAPBOX_ACCESS_TOKEN). Le reste de l’application fonctionne.",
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
