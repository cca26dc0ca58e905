export const live = {
  title: "Chasse en direct",
  trackingNotification: "Votre position est partagée avec les participants.",
  header: {
    minimize: "Réduire la chasse",
    located_one: "{{count}} localisé sur {{participantCount}}",
    located_other: "{{count}} localisés sur {{participantCount}}",
  },
  bar: {
    label: "Revenir à la chasse : {{title}}, {{status}}",
    sharing: "En direct · position partagée",
    notSharing: "En direct · position non partagée",
    offline: "En direct · sans réseau",
    notOpened: "En direct · touchez pour rejoindre",
    waiting: "En attente du lancement",
  },
  age: {
    seconds: "{{count}}\u00a0s",
    minutes: "{{count}}\u00a0min",
    hours: "{{count}}\u00a0h",
  },
  directions: {
    north: "{{distance}} au nord",
    northEast: "{{distance}} au nord-est",
    east: "{{distance}} à l’est",
    southEast: "{{distance}} au sud-est",
    south: "{{distance}} au sud",
    southWest: "{{distance}} au sud-ouest",
    west: "{{distance}} à l’ouest",
    northWest: "{{distance}} au nord-ouest",
    nearby: "tout près",
  },
  explanation: {
    status: "Position non partagée",
    title: "Restez visible, téléphone en poche",
    message:
      "Layon utilise votre position, même écran éteint, pour la montrer aux autres participants.",
    audience: "Seulement à ceux de cette chasse",
    duration: "Jusqu’à la fin, 12\u00a0h au plus",
    retention: "Effacée après 30\u00a0jours",
    accept: "Continuer",
  },
  notices: {
    offline:
      "Sans réseau. Votre position et celles des autres ne sont plus mises à jour.",
    offlineSince:
      "Sans réseau depuis {{duration}}. Les autres ne voient plus votre position bouger.",
    waiting:
      "En attente du lancement par l’organisateur. Personne ne voit encore votre position.",
    viewOnly:
      "Lecture seule : sans accès à votre position, les autres ne vous voient pas.",
    notSharing: "Position non partagée : les autres ne vous voient pas bouger.",
    approximate:
      "Position approximative : activez la position exacte dans les réglages.",
    searching:
      "Recherche de votre position. La localisation du téléphone doit être activée.",
  },
  participants: {
    title: "Participants",
    ownName: "{{name}} (vous)",
    marker: "{{name}}, il y a {{age}}",
    staleMarker: "{{name}}, position ancienne, il y a {{age}}",
    group: "{{participantCount}} participants proches, il y a {{detail}}",
    stale: "position ancienne",
    noPosition: "Aucune position",
    caution:
      "Les promeneurs et les chasseurs sans réseau ne sont pas sur la carte.",
    sharing: "Partager ma position",
  },
  chat: {
    title: "Discussion",
    open: "Ouvrir la discussion",
    close: "Réduire la discussion",
    message: "Message",
    you: "Vous",
    unread_one: "{{count}} message non lu",
    unread_other: "{{count}} messages non lus",
    pending: "Pas encore envoyé",
    emptyTitle: "Aucun message",
    emptyMessage: "Écrivez à tous les participants. Aucun téléphone ne sonne.",
    emptyHistory:
      "Personne n’a écrit ni annoncé d’animal pendant cette chasse.",
    quickReplies: {
      atStand: "Je suis posté",
      walker: "Promeneur en vue",
      received: "Bien reçu",
      dogFound: "Chien retrouvé",
      dogLost: "Chien perdu",
    },
  },
  report: {
    action: "Annoncer",
    title: "Annoncer un animal",
    submit: "Annoncer {{animals}}",
    other: "Autre",
    speciesRequired: "Choisissez une espèce.",
    search: "Rechercher une espèce",
    customSpecies: "Annoncer « {{name}} »",
    customSpeciesDetail: "Espèce absente de la liste",
    count: "Nombre",
    decrease: "Un de moins",
    increase: "Un de plus",
    note: "Note (facultative)",
    pinRequired:
      "Votre position n’est pas partagée : vous placerez l’animal sur la carte.",
    pinTitle: "Où était l’animal ?",
  },
  end: {
    action: "Terminer la chasse",
    title: "Terminer la chasse ?",
    message_one: "Le partage de votre position s’arrêtera.",
    message_other:
      "Le partage des positions s’arrêtera pour les {{count}} participants.",
    confirm: "Terminer",
    cancel: "Pas encore",
  },
  closed: {
    over: {
      title: "La chasse est terminée",
      message:
        "Votre position n’est plus partagée. La discussion reste lisible.",
    },
    cancelled: {
      title: "Cette chasse est annulée",
      message: "Votre position n’est pas partagée.",
    },
    notOpen: {
      title: "Le direct n’est pas ouvert",
      message:
        "L’organisateur peut le lancer dès 2\u00a0h avant le début, et jusqu’à l’heure de fin.",
    },
    huntDay: "Voir la journée",
    chat: "Relire la discussion",
  },
  outbox: {
    sendMessage: "Message de chasse",
    reportAnimal: "Annonce d’un animal",
  },
  errors: {
    live_not_open:
      "Le direct de cette chasse n’est pas ouvert : elle a été annulée ou reportée.",
    hunt_not_started: "L’organisateur n’a pas encore lancé le direct.",
    position_sharing_ended:
      "Le partage des positions est terminé pour cette chasse.",
    species_sighting_only: "Cette espèce ne peut être annoncée que « vue ».",
  },
};
