export const accounts = {
  signIn: {
    tagline: "Votre territoire et votre équipe, même sans réseau.",
    google: "Continuer avec Google",
    offline: "Il faut du réseau pour vous connecter.",
    acceptance: "En continuant, vous acceptez les",
    rules: "règles de la communauté",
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
  profile: {
    edit: "Modifier le profil",
    memberSince: "depuis {{year}}",
    outingCount_one: "sortie",
    outingCount_other: "sorties",
    territoryCount_one: "territoire",
    territoryCount_other: "territoires",
    friendCount_one: "ami",
    friendCount_other: "amis",
    friends: "Amis",
    requestCount_one: "{{count}} demande",
    requestCount_other: "{{count}} demandes",
    moderation: "Modération",
    offlineMaps: "Cartes hors ligne",
    unsentCount_one: "{{count}} non envoyé",
    unsentCount_other: "{{count}} non envoyés",
    language: "Langue",
  },
  account: {
    title: "Compte et confidentialité",
    googleAccount: "Compte Google",
    mail: "Recevoir les e-mails",
    mailDetail: "Invitations et annulations",
    blockedHunters: "Chasseurs bloqués",
    privacyTitle: "Qui voit quoi",
    privacyMessage:
      "Les autres chasseurs voient votre nom, votre pays et votre photo, jamais votre e-mail. Votre position en direct n’est visible que des participants de la chasse, et elle est effacée 30\u00a0jours après.",
  },
  export: {
    title: "Vos données",
    message:
      "Un fichier ZIP avec votre profil, vos publications, vos territoires, vos chasses, vos observations et vos photos.",
    action: "Exporter mes données",
    offline: "Il faut du réseau pour exporter vos données.",
  },
  deletion: {
    action: "Supprimer mon compte",
    title: "Suppression du compte",
    submit: "Supprimer définitivement",
    offline: "Il faut du réseau pour supprimer votre compte.",
    confirmTitle: "Supprimer votre compte ?",
    confirmMessage:
      "La suppression est immédiate. Rien ne pourra être récupéré.",
    done: "Votre compte a été supprimé.",
    consequences: {
      content: {
        title: "Vos contenus sont effacés",
        message:
          "Profil, publications, commentaires, photos, messages, annonces, positions et observations.",
      },
      hunts: {
        title: "Vos chasses à venir sont annulées",
        message:
          "Les invités sont prévenus. Ils gardent les chasses passées, sans votre nom.",
      },
      territories: {
        title: "Vos territoires sont transmis ou effacés",
        message:
          "Chacun passe à un chasseur qui peut le modifier. S’il n’y en a pas, il est effacé.",
      },
      groups: {
        title: "Vos groupes sont transmis",
        message:
          "Un autre membre les administre. Un groupe sans autre membre est effacé.",
      },
      phone: {
        title: "Les copies locales sont effacées",
        message: "Brouillons, envois en attente, photos et cartes hors ligne.",
      },
    },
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
    server_not_configured:
      "Cette version de Layon n’a pas d’adresse de serveur : la connexion est impossible.",
    google_not_configured:
      "Cette version de Layon n’a pas d’identifiant Google : la connexion est impossible.",
    live_hunt_in_progress:
      "Une chasse que vous organisez est en direct. Terminez-la, puis supprimez votre compte.",
    user_not_found: "Ce chasseur est introuvable.",
  },
};
