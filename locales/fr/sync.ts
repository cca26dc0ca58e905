export const sync = {
  title: "Envois",
  offline: "Hors ligne",
  offlineForm: "Pas de réseau : l’envoi se fera dès son retour.",
  offlineList: "Pas de réseau : vos envois partiront dès son retour.",
  pending: "En attente",
  failed: "Non envoyé",
  queued: "Enregistré sur ce téléphone. L’envoi est automatique.",
  pendingCount_one: "{{count}} envoi en attente",
  pendingCount_other: "{{count}} envois en attente",
  failedCount_one: "{{count}} envoi a échoué",
  failedCount_other: "{{count}} envois ont échoué",
  empty: {
    title: "Tout est envoyé",
    message:
      "Sans réseau, ce que vous enregistrez attend ici, puis part tout seul.",
  },
  discard: {
    action: "Abandonner",
    title: "Abandonner cet envoi ?",
    creationMessage:
      "Il sera effacé de ce téléphone, avec les envois qui en dépendent.",
    changeMessage:
      "Cette modification sera perdue. La version précédente reviendra avec le réseau.",
  },
};
