export const alerts = {
  title: "Alerte d’urgence",
  instruction: "Arrêt de la chasse. Déchargez.",
  raisedBy: "{{name}} a lancé une alerte à {{time}}.",
  trackingNotification: "Layon essaie d’envoyer votre alerte.",
  hemispheres: { north: "N", south: "S", east: "E", west: "O" },
  sos: {
    button: "SOS",
    label: "SOS, urgence",
    title: "Urgence",
    explanation:
      "L’alerte prévient les participants qui ont du réseau, pas les secours.",
    huntUnavailable:
      "Cette chasse n’est pas sur ce téléphone : vous ne pouvez pas alerter ses participants.",
    hold: "Maintenir pour alerter",
    confirmTitle: "Alerter les participants ?",
    confirmMessage:
      "Leur téléphone leur dira d’arrêter la chasse et de décharger.",
    confirm: "Alerter",
  },
  position: {
    title: "Votre position, à lire aux secours",
    latitude: "Latitude",
    longitude: "Longitude",
    time: "à {{time}}",
    detail: "Position de {{time}}, à {{accuracy}} près",
    unreliable: "Position ancienne ou imprécise : dites-le aux secours.",
    searching:
      "Recherche de votre position. Vous pouvez alerter et appeler sans attendre.",
    notPermitted:
      "Layon n’a pas accès à votre position. Vous pouvez quand même alerter et appeler.",
    permit: "Autoriser la position",
    unknown: "Position inconnue",
    unknownDetail: "Son téléphone n’a pas transmis de position.",
  },
  delivery: {
    notSent: "Alerte non envoyée",
    retrying:
      "Layon réessaie, même pendant un appel. Prévenez aussi à la voix ou à la trompe.",
    retryingInForeground:
      "Layon ne réessaie que s’il est à l’écran : revenez-y pendant l’appel. Prévenez aussi à la voix ou à la trompe.",
    refused: "Prévenez à la voix ou à la trompe.",
    sent: "Alerte envoyée",
    raisedAt: "Lancée à {{time}}",
    unseen:
      "Personne ne l’a encore vue. Prévenez aussi à la voix ou à la trompe.",
    seen_one: "Vue par {{count}} participant sur {{receiverCount}}",
    seen_other: "Vue par {{count}} participants sur {{receiverCount}}",
  },
  received: {
    acknowledge: "J’ai vu l’alerte",
    acknowledgementNotSent: "Votre réponse n’est pas encore envoyée.",
    others_one: "{{count}} autre alerte en cours",
    others_other: "{{count}} autres alertes en cours",
  },
  bar: {
    received: "Alerte : {{name}}",
    own: "Votre alerte",
  },
  resolution: {
    action: "Mettre fin à l’alerte",
    question: "Mettre fin à l’alerte pour tous les participants ?",
    confirm: "Mettre fin",
    notice:
      "Alerte levée à {{time}} ({{name}}). Attendez les consignes de l’organisateur.",
    notSent: "La levée de l’alerte ({{name}}) n’est pas encore envoyée.",
  },
  calls: {
    call: "Appeler le {{phoneNumber}}",
    write: "Écrire au {{phoneNumber}}",
    failed:
      "Layon n’a pas pu composer ce numéro. Composez le {{phoneNumber}} vous-même.",
    otherNumbers: "Autres numéros ({{country}})",
    coverage:
      "Le 112 passe par le réseau de n’importe quel opérateur. Sans aucun réseau, l’appel échoue.",
    services: {
      medical: "Urgences médicales",
      fire: "Pompiers",
      police: "Police",
      airRescue: "Rega. En Valais, appelez le 144",
      textMessage: "Par SMS, si vous ne pouvez pas entendre ou parler",
    },
  },
  reception: {
    term: "Alertes d’urgence par notification",
    notSharing: "Écran éteint, vous ne recevrez pas les alertes.",
    notPermitted:
      "Notifications coupées : écran éteint, vous ne recevrez pas les alertes d’urgence.",
    permit: "Activer les notifications",
  },
  outbox: {
    updateAlertPosition: "Position d’une alerte",
    acknowledgeAlert: "Réponse à une alerte",
    resolveAlert: "Levée d’une alerte",
  },
  errors: {
    alert_not_found: "Cette alerte n’est plus accessible.",
    not_alert_sender: "Seul l’auteur de l’alerte peut en changer la position.",
    alert_resolution_forbidden:
      "Seuls son auteur et l’organisateur peuvent lever une alerte.",
  },
};
