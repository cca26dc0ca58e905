export const common = {
  appName: "Layon",
  tabs: {
    wall: "Mur",
    map: "Carte",
    agenda: "Agenda",
    groups: "Groupes",
    profile: "Profil",
  },
  countries: { FR: "France", CH: "Suisse", BE: "Belgique" },
  actions: {
    accept: "Accepter",
    acceptNamed: "Accepter : {{name}}",
    back: "Retour",
    cancel: "Annuler",
    clearSearch: "Effacer la recherche",
    close: "Fermer",
    decline: "Refuser",
    declineNamed: "Refuser : {{name}}",
    delete: "Supprimer",
    edit: "Modifier",
    keep: "Garder",
    more: "Plus d’options",
    notNow: "Pas maintenant",
    openSettings: "Ouvrir les réglages",
    retry: "Réessayer",
    save: "Enregistrer",
    send: "Envoyer",
  },
  discardDraft: {
    action: "Effacer le brouillon",
    title: "Effacer ce brouillon ?",
    confirm: "Effacer",
  },
  states: {
    loading: "Chargement",
    offline: {
      title: "Pas de réseau",
      message:
        "Ce contenu n’est pas encore sur votre téléphone. Il s’affichera au retour du réseau.",
    },
    error: {
      title: "Chargement impossible",
      message:
        "Le serveur ne répond pas correctement. Réessayez dans un instant.",
    },
    unavailable: {
      title: "Ce contenu n’est plus disponible",
      message: "Il a été supprimé, ou vous n’y avez pas accès.",
      action: "Revenir en arrière",
    },
    recovery: {
      title: "Layon a rencontré un problème",
      message:
        "Vos données et vos envois en attente sont conservés sur ce téléphone.",
    },
  },
  time: {
    now: "à l’instant",
    minutesAgo: "il y a {{count}}\u00a0min",
    hoursAgo: "il y a {{count}}\u00a0h",
    daysAgo_one: "hier",
    daysAgo_other: "il y a {{count}}\u00a0jours",
  },
  validation: {
    minLength_one: "Ce champ est obligatoire.",
    minLength_other: "Saisissez au moins {{count}} caractères.",
    maxLength: "Ne dépassez pas {{maxLength, number}} caractères.",
  },
  photo: {
    add: "Ajouter une photo",
    change: "Changer la photo",
    remove: "Retirer la photo",
    unavailable: "Photo indisponible",
    camera: {
      action: "Prendre une photo",
      deniedTitle: "Appareil photo non autorisé",
      deniedMessage:
        "Dans les réglages du téléphone, ouvrez Layon, puis autorisez l’appareil photo.",
    },
    gallery: {
      action: "Choisir dans la galerie",
      deniedTitle: "Galerie non autorisée",
      deniedMessage:
        "Dans les réglages du téléphone, ouvrez Layon, puis autorisez l’accès aux photos.",
    },
  },
  errors: {
    unknown: "Une erreur inattendue s’est produite. Réessayez.",
    network_error: "Le serveur est injoignable. Vérifiez votre réseau.",
    server_error:
      "Le serveur rencontre un problème. Réessayez dans un instant.",
    rate_limited: "Trop d’envois d’un coup. Patientez une minute.",
    payload_too_large:
      "Cet envoi dépasse la taille permise : 2\u00a0Mo, ou 10\u00a0Mo pour une photo.",
    bad_request: "Le serveur n’a pas compris cet envoi. Mettez Layon à jour.",
    invalid_input:
      "Le serveur a refusé une valeur saisie. Modifiez-la, puis réessayez.",
    not_found: "Ce contenu n’existe plus.",
    id_conflict:
      "Cet envoi est en conflit avec un autre. Abandonnez-le, puis recommencez.",
    write_superseded:
      "Une modification plus récente est arrivée avant celle-ci. Réessayez.",
    invalid_image:
      "Ce fichier n’est pas une photo lisible. Choisissez un JPEG, un PNG ou un WebP.",
    image_too_large: "Cette photo dépasse 10\u00a0Mo ou 25\u00a0mégapixels.",
    media_not_found: "Le serveur n’a plus cette photo. Ajoutez-la de nouveau.",
    photo_file_missing:
      "Cette photo n’est plus sur le téléphone. Ajoutez-la de nouveau.",
  },
};
