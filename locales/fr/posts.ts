export const posts = {
  title: "Publication",
  audiences: { friends: "Amis", group: "Un groupe", public: "Public" },
  edited: "modifiée",
  readMore: "Lire la suite",
  like: "J’aime ({{likeCount}})",
  comment: "Commenter ({{commentCount}})",
  underReview:
    "En cours d’examen : après plusieurs signalements, elle n’est visible que par vous.",
  wall: {
    greeting: "Bonjour\n{{firstName}}",
    searchHunters: "Chercher des chasseurs",
    filters: { all: "Tout", friends: "Amis", groups: "Mes groupes" },
    empty: {
      title: "Votre mur est encore calme",
      message: "Suivez des chasseurs ou rejoignez un groupe.",
      findHunters: "Trouver des chasseurs",
      findGroups: "Découvrir les groupes",
      showAll: "Voir toute la communauté",
    },
  },
  nextPage: {
    load: "Voir les publications plus anciennes",
    offline: "Il faut du réseau pour voir les publications plus anciennes.",
    error: "Les publications plus anciennes n’ont pas pu être chargées.",
  },
  photos: {
    position: "Photo {{position}} sur {{total}}",
    previous: "Photo précédente",
    next: "Photo suivante",
    remove: "Retirer la photo {{position}}",
  },
  form: {
    newTitle: "Nouvelle publication",
    editTitle: "Modifier la publication",
    text: "Texte de la publication",
    placeholder: "Racontez votre sortie, donnez des nouvelles du territoire…",
    contentRequired: "Écrivez quelques mots ou ajoutez une photo.",
    tooManyPhotos: "Ne dépassez pas {{maxCount}} photos.",
    audience: "Qui peut la voir ?",
    audienceDescriptions: {
      friends: "Seuls vos amis la verront.",
      group: "Seuls les membres de « {{groupName}} » la verront.",
      public: "Tous les chasseurs inscrits sur Layon pourront la voir.",
    },
    offline: "Pas de réseau : elle partira dès son retour.",
    publish: "Publier",
    saved: "Publication enregistrée",
    discardMessage:
      "Ce que vous venez de saisir sera perdu. Pour le reprendre plus tard, fermez simplement l’écran.",
  },
  comments: {
    title: "Commentaires",
    input: "Votre commentaire",
    send: "Envoyer le commentaire",
    missing_one:
      "{{count}} commentaire n’est pas encore sur votre téléphone. Il s’affichera au retour du réseau.",
    missing_other:
      "{{count}} commentaires ne sont pas encore sur votre téléphone. Ils s’afficheront au retour du réseau.",
    empty: {
      title: "Aucun commentaire",
      message: "Lancez la conversation ci-dessous.",
    },
  },
  menus: {
    post: {
      open: "Options de la publication",
      title: "Publication",
      deleteTitle: "Supprimer cette publication ?",
      deleteMessage:
        "Elle disparaîtra pour tout le monde, avec ses photos et ses commentaires.",
    },
    comment: {
      open: "Options du commentaire écrit par {{name}}",
      title: "Commentaire",
      deleteTitle: "Supprimer ce commentaire ?",
      deleteMessage: "Il disparaîtra pour tout le monde.",
    },
  },
  outbox: {
    createPost: "Publication",
    updatePost: "Modification d’une publication",
    deletePost: "Suppression d’une publication",
    setLike: "Mention J’aime",
    createComment: "Commentaire",
    deleteComment: "Suppression d’un commentaire",
  },
  errors: {
    post_not_found: "Cette publication n’est plus disponible.",
    comment_not_found: "Ce commentaire n’est plus disponible.",
    not_post_author:
      "Vous n’avez pas le droit de modifier ou de supprimer cette publication.",
    not_comment_author: "Vous n’avez pas le droit de supprimer ce commentaire.",
    too_many_comments:
      "Cette publication a atteint la limite de 500 commentaires.",
    audience_locked:
      "Cette publication a des commentaires : sa visibilité ne peut plus changer.",
  },
};
