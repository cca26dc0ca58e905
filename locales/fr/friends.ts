export const friends = {
  title: "Amis",
  findHunters: "Trouver des chasseurs",
  unsent: "Envoi en attente",
  sections: {
    incoming: "Demandes reçues",
    outgoing: "Mes demandes",
    accepted: "Mes amis",
  },
  states: {
    incoming: "vous demande en ami",
    outgoing: "demande en cours",
    accepted: "ami",
  },
  empty: {
    title: "Pas encore d’amis",
    message:
      "Retrouvez vos partenaires de chasse pour suivre leurs publications.",
  },
  request: {
    send: "Ajouter en ami",
    sendLabel: "Ajouter {{name}} en ami",
    cancel: "Annuler ma demande",
    cancelLabel: "Annuler ma demande à {{name}}",
  },
  remove: {
    action: "Retirer de mes amis",
    title: "Retirer {{name}} de vos amis ?",
    message:
      "Vous ne verrez plus ses publications réservées aux amis, et réciproquement.",
    confirm: "Retirer",
  },
  block: {
    action: "Bloquer ce chasseur",
    title: "Bloquer {{name}} ?",
    message:
      "Vous ne pourrez plus être amis ni voir vos publications respectives. Ce chasseur n’en sera pas averti. Par sécurité, vous resterez visibles l’un pour l’autre pendant une chasse en direct.",
    confirm: "Bloquer",
  },
  blocked: {
    title: "Chasseurs bloqués",
    safety:
      "Pendant une chasse en direct, un chasseur bloqué reste visible sur la carte, et vous voit aussi.",
    unblock: "Débloquer",
    unblockLabel: "Débloquer {{name}}",
    page: {
      title: "Chasseur bloqué",
      message:
        "Ses publications sont masquées, et ses demandes ne vous parviennent plus.",
    },
    empty: {
      title: "Aucun chasseur bloqué",
      message: "Pour bloquer un chasseur, ouvrez le menu de sa page.",
    },
  },
  hunters: {
    title: "Chasseurs",
    allCountries: "Tous",
    truncated: "Précisez le nom pour voir d’autres chasseurs.",
    partial:
      "Recherche indisponible : seuls les chasseurs déjà connus de ce téléphone sont affichés.",
  },
  page: {
    posts: "Publications",
    menu: "Options du chasseur",
    editProfile: "Modifier mon profil",
    flag: "Signaler ce chasseur",
    noPosts: {
      title: "Aucune publication",
      own: "Vos publications apparaîtront ici.",
      friend: "Ses prochaines publications apparaîtront ici.",
      other:
        "Devenez amis pour voir aussi ses publications réservées aux amis.",
    },
  },
  outbox: {
    sendRequest: "Demande d’ami",
    acceptRequest: "Demande d’ami acceptée",
    removeFriendship: "Retrait d’un ami ou d’une demande",
    block: "Blocage d’un chasseur",
    unblock: "Déblocage d’un chasseur",
  },
  errors: {
    friend_request_not_found: "Cette demande d’ami a été annulée.",
    too_many_friends:
      "L’un de vous a atteint la limite de 1\u00a0000 amis et demandes.",
  },
};
