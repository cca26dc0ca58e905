export const moderation = {
  title: "Modération",
  emptyTitle: "Rien à examiner",
  reasons: {
    harassment: "Insultes ou harcèlement",
    shocking: "Contenu choquant",
    illegal: "Pratique illégale ou dangereuse",
    spam: "Publicité ou arnaque",
    other: "Autre motif",
  },
  flag: {
    titles: {
      post: "Signaler la publication",
      comment: "Signaler le commentaire",
      user: "Signaler ce chasseur",
    },
    message:
      "Un modérateur examinera votre signalement. Votre nom ne sera pas communiqué.",
    reasonRequired: "Choisissez un motif.",
    note: "Précisions (facultatif)",
    submit: "Envoyer le signalement",
    saved: "Signalement enregistré. Merci.",
  },
  flags: {
    title: "Signalements",
    count_one: "{{count}} signalement",
    count_other: "{{count}} signalements",
    hidden: "Masquée",
    note: "« {{note}} »",
    restore: "Rétablir",
    dismiss: "Classer sans suite",
    empty:
      "Les publications, commentaires et chasseurs signalés apparaîtront ici.",
  },
  subjects: {
    post: {
      name: "Publication signalée",
      uphold: "Retirer",
      upholdTitle: "Retirer cette publication ?",
      upholdMessage:
        "Elle sera supprimée définitivement, avec ses commentaires.",
    },
    comment: {
      name: "Commentaire signalé",
      uphold: "Retirer",
      upholdTitle: "Retirer ce commentaire ?",
      upholdMessage: "Il sera supprimé définitivement.",
    },
    user: {
      name: "Chasseur signalé",
      uphold: "Suspendre",
      upholdTitle: "Suspendre ce chasseur ?",
      upholdMessage:
        "Sa photo de profil sera retirée, et il ne pourra ni publier ni commenter pendant 30 jours. Ses chasses et ses cartes resteront accessibles.",
    },
  },
  observations: {
    title: "Observations",
    filters: {
      submitted: "Nouvelles",
      received: "Prises en compte",
      closed: "Clôturées",
    },
    receive: "Prendre en compte",
    close: "Clôturer",
    reopen: "Rouvrir",
    empty: "Aucune observation Sentinelle n’a ce statut.",
  },
  outbox: { createFlag: "Signalement à la modération" },
  errors: {
    own_content_flagged: "Vous ne pouvez pas signaler votre propre contenu.",
    not_moderator: "Cette action est réservée aux modérateurs.",
    posting_suspended:
      "Après un signalement, la modération a suspendu vos publications et commentaires pour 30 jours.",
    observation_not_found: "Cette observation n’existe plus.",
  },
};
