export const accounts = {
  signIn: {
    tagline: "Votre territoire et votre équipe, même sans réseau.",
    google: "Continuer avec Google",
    offline: "Pas de réseau : il en faut pour se connecter.",
    expired:
      "Votre connexion a expiré. Reconnectez-vous : vos envois en attente sont conservés.",
  },
  setup: {
    title: "Faisons\nconnaissance",
    message: "Vos partenaires verront ce nom sur la carte pendant la chasse.",
    submit: "Commencer",
  },
  form: {
    choosePhoto: "Choisir une photo de profil",
    displayName: "Nom affiché",
    country: "Pays",
  },
  picker: {
    search: "Chercher un chasseur",
    confirm_zero: "Ajouter",
    confirm_one: "Ajouter {{count}} chasseur",
    confirm_other: "Ajouter {{count}} chasseurs",
    noQuery: {
      title: "Qui cherchez-vous ?",
      message: "Saisissez le nom d’un chasseur inscrit sur Layon.",
    },
    noMatch: {
      title: "Aucun chasseur trouvé",
      message: "Vérifiez le nom, ou proposez-lui d’installer Layon.",
    },
  },
  signOut: {
    action: "Se déconnecter",
    cancel: "Rester connecté",
    title: "Se déconnecter ?",
    message: "Il vous faudra du réseau pour vous reconnecter.",
    unsentMessage_one:
      "{{count}} envoi n’est pas encore parti. Il attendra votre prochaine connexion sur ce téléphone.",
    unsentMessage_other:
      "{{count}} envois ne sont pas encore partis. Ils attendront votre prochaine connexion sur ce téléphone.",
  },
  outbox: { updateProfile: "Modification du profil" },
  errors: {
    invalid_token: "Votre connexion a expiré. Reconnectez-vous.",
    invalid_id_token: "Google n’a pas confirmé votre identité. Réessayez.",
    email_not_verified:
      "L’adresse de ce compte Google n’est pas vérifiée. Vérifiez-la, ou choisissez un autre compte.",
    google_unavailable: "Google est injoignable. Réessayez dans un instant.",
    google_not_configured:
      "Cette version de Layon n’a pas d’identifiant Google : la connexion est impossible.",
    user_not_found: "Ce chasseur est introuvable.",
  },
};
