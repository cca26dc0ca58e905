export const groups = {
  search: "Chercher un groupe",
  create: "Créer un groupe",
  ownGroups: "Mes groupes",
  discover: "À découvrir",
  truncated: "Précisez votre recherche pour voir d’autres groupes.",
  results: "Résultats",
  memberCount_one: "{{count}} membre",
  memberCount_other: "{{count}} membres",
  requestCount_one: "{{count}} demande",
  requestCount_other: "{{count}} demandes",
  details: {
    admin: "admin",
    open: "ouvert à tous",
    approval: "sur demande",
    requested: "demande en cours",
  },
  roles: { admin: "Admin", member: "Membre" },
  tabs: { wall: "Mur", members: "Membres", hunts: "Chasses" },
  menu: "Options du groupe",
  join: {
    open: "Rejoindre",
    openLabel: "Rejoindre {{name}}",
    approval: "Demander à rejoindre",
    approvalLabel: "Demander à rejoindre {{name}}",
    cancel: "Annuler ma demande",
    joined: "Vous avez rejoint {{name}}.",
    requested: "Demande enregistrée pour {{name}}.",
  },
  empty: {
    ownGroups: {
      title: "Aucun groupe pour l’instant",
      message: "Rejoignez votre société de chasse, ou créez son groupe.",
    },
    discovery: {
      title: "Aucun autre groupe",
      message: "Les nouveaux groupes apparaîtront ici.",
    },
    search: {
      title: "Aucun groupe trouvé",
      message: "Vérifiez le nom, ou créez ce groupe avec le bouton +.",
    },
    wall: {
      title: "Le mur du groupe est calme",
      message: "Publiez la première nouvelle : seuls les membres la verront.",
    },
  },
  restricted: {
    nonMember: {
      title: "Réservé aux membres",
      message:
        "Rejoignez le groupe pour voir son mur, ses membres et ses chasses.",
    },
    requested: {
      title: "Demande en cours",
      message:
        "Vous verrez le mur, les membres et les chasses dès qu’un admin l’aura acceptée.",
    },
  },
  form: {
    createTitle: "Nouveau groupe",
    editTitle: "Modifier le groupe",
    name: "Nom du groupe",
    description: "Description (facultative)",
    descriptionPlaceholder: "Où et comment chassez-vous ?",
    access: "Qui peut rejoindre le groupe ?",
    approval: {
      title: "Sur demande",
      description: "Un admin accepte chaque nouveau membre.",
    },
    open: {
      title: "Ouvert à tous",
      description:
        "Chacun entre librement. Aucun territoire ne peut y être partagé.",
    },
    visibility:
      "Tout le monde voit le nom et la description. Le mur, les membres et les chasses sont réservés aux membres.",
    submit: "Créer le groupe",
  },
  opening: {
    title: "Ouvrir le groupe à tous ?",
    message_zero:
      "N’importe qui pourra le rejoindre et lire son mur. Les demandes en cours seront acceptées, et tout partage de territoire sera retiré.",
    message_one:
      "Le groupe perdra l’accès à {{count}} territoire partagé. N’importe qui pourra le rejoindre et lire son mur, et les demandes en cours seront acceptées.",
    message_other:
      "Le groupe perdra l’accès à {{count}} territoires partagés. N’importe qui pourra le rejoindre et lire son mur, et les demandes en cours seront acceptées.",
    confirm: "Ouvrir",
  },
  leave: {
    action: "Quitter le groupe",
    title: "Quitter le groupe ?",
    message:
      "Vous ne verrez plus son mur, ses chasses ni les territoires partagés avec lui.",
    confirm: "Quitter",
    cancel: "Rester",
  },
  handover: {
    title: "Nommez d’abord un admin",
    message:
      "Vous êtes le seul admin de ce groupe. Confiez ce rôle à un membre avant de partir.",
    confirm: "Voir les membres",
  },
  delete: {
    action: "Supprimer le groupe",
    title: "Supprimer le groupe ?",
    message:
      "Son mur et ses partages de territoire disparaîtront pour tous ses membres. Les journées de chasse sont conservées.",
  },
  members: {
    requests: "Demandes d’adhésion",
    showRequests_one: "{{count}} demande d’adhésion",
    showRequests_other: "{{count}} demandes d’adhésion",
    you: "vous",
    manage: "Gérer {{name}}",
    promote: "Nommer admin",
    promoteDescription: "Pourra gérer le groupe, ses membres et son mur.",
    demote: {
      action: "Retirer le rôle d’admin",
      title: "Retirer le rôle d’admin ?",
      message: "{{name}} restera membre, sans pouvoir gérer le groupe.",
    },
    remove: {
      action: "Retirer du groupe",
      title: "Retirer {{name}} ?",
      message:
        "Ce chasseur ne verra plus le mur, les chasses ni les territoires du groupe.",
      confirm: "Retirer",
    },
  },
  picker: {
    title: "Choisir un groupe",
    approvalOnly:
      "Seuls les groupes sur demande sont proposés : n’importe qui peut rejoindre un groupe ouvert.",
    empty: {
      title: "Aucun groupe à proposer",
      message: "Créez ou rejoignez un groupe dans l’onglet Groupes.",
    },
  },
  outbox: {
    create: "Nouveau groupe",
    update: "Modification d’un groupe",
    delete: "Suppression d’un groupe",
    join: "Adhésion à un groupe",
    leave: "Départ d’un groupe",
    approveMember: "Adhésion acceptée",
    setMemberRole: "Changement de rôle dans un groupe",
    removeMember: "Retrait d’un membre ou d’une demande",
  },
  errors: {
    group_not_found: "Ce groupe n’existe plus.",
    group_member_not_found:
      "Ce chasseur a quitté le groupe ou annulé sa demande.",
    not_group_member: "Vous ne faites plus partie de ce groupe.",
    not_group_admin: "Vous n’êtes plus admin de ce groupe.",
    last_group_admin:
      "Un groupe doit garder un admin. Nommez-en un autre d’abord.",
    too_many_groups:
      "Vous ne pouvez pas dépasser 100 groupes. Quittez-en un d’abord.",
    group_full: "Ce groupe a atteint sa limite de 2\u00a0000 membres.",
  },
};
