export const territories = {
  title: "Territoire",
  roles: {
    viewer: "Lecture seule",
    editor: "Modification",
    guest: "Invité",
    guestOnDate: "Invité le {{date}}",
  },
  types: { boundary: "Limite", drive: "Traque", poi: "Point" },
  categories: {
    stand: "Poste",
    feeder: "Agrainoir",
    hide: "Affût",
    animal: "Animal",
    habitat: "Habitat",
    other: "Autre",
  },
  numberedStand: "Poste {{number}}",
  driveCount_one: "{{count}}\u00a0traque",
  driveCount_other: "{{count}}\u00a0traques",
  pointCount_one: "{{number}}\u00a0point",
  pointCount_other: "{{number}}\u00a0points",
  noFeature: "Rien de tracé",
  actions: {
    create: "Nouveau territoire",
    import: "Importer un fichier",
    export: "Exporter",
    rename: "Renommer",
    openMap: "Ouvrir la carte",
  },
  list: {
    title: "Territoires",
    owned: "Les miens",
    shared: "Partagés avec moi",
    offline: "Hors ligne",
    notShared: "Non partagé",
    shareCount_one: "{{count}} partage",
    shareCount_other: "{{count}} partages",
    empty: {
      title: "Cartographiez votre territoire",
      message:
        "Tracez ses limites, ses traques et ses postes, ou importez un fichier GPX, KML ou GeoJSON.",
    },
  },
  picker: {
    title: "Choisir un territoire",
    none: "Aucun territoire",
    manage: "Gérer les territoires",
    empty: {
      title: "Pas de territoire à choisir",
      message:
        "Créez-en un depuis l’onglet Carte, ou demandez le droit de modifier celui d’un ami.",
    },
  },
  form: {
    name: "Nom du territoire",
    create: "Créer le territoire",
  },
  map: {
    availableOffline: "Disponible hors ligne",
    sentinel: "Sentinelle",
    details: "Détails",
    create: "Créer",
    import: "Importer",
    firstStep:
      "Cadrez votre terrain sur la carte, puis touchez « Limite » pour le tracer.",
    resumeDrawing: "Reprendre le tracé en cours",
  },
  drawing: {
    titles: {
      boundary: "Nouvelle limite",
      drive: "Nouvelle traque",
      poi: "Nouveau point",
    },
    hints: {
      trace: "Touchez la carte pour tracer",
      edit: "Maintenez un point pour le déplacer",
      zoom: "Zoomez pour voir tous les points",
      point: "Touchez la carte pour placer le point",
    },
    vertexCount_one: "{{number}} point",
    vertexCount_other: "{{number}} points",
    perimeter: "périmètre {{distance}}",
    vertex: "Point {{number}}",
    midpoint: "Insérer un point après le point {{number}}",
    undo: "Annuler la dernière action",
    addVertex: "Point ici",
    moveVertex: "Déplacer ici",
    deleteVertex: "Ôter le point",
    rings: {
      action: "Parties",
      title: "Parties et enclaves",
      addPart: "Ajouter une partie",
      addPartHint: "Une parcelle séparée du reste",
      addHole: "Ajouter une enclave",
      addHoleHint: "Une zone exclue, déduite de la surface",
      deletePart: "Supprimer cette partie",
      deleteHole: "Supprimer cette enclave",
      deleteHint: "Celle du point orange",
    },
    errorPosition: "Erreur de tracé",
    discard: {
      title: "Abandonner ce tracé ?",
      message: "Ce qui n’est pas enregistré sera perdu.",
      action: "Abandonner",
      keep: "Continuer",
    },
  },
  editor: {
    name: "Nom",
    category: "Catégorie",
    standNumber: "N° du poste",
    invalidStandNumber: "De 1 à {{maxNumber}}.",
    notes: "Notes",
    editShape: "Retracer",
    movePoint: "Déplacer",
    unsaved: "Ces modifications ne sont pas encore enregistrées.",
    discardChanges: "Les abandonner",
    deleted: "Cet élément vient d’être supprimé. L’enregistrer le rétablira.",
    delete: {
      title: "Supprimer « {{name}} » ?",
      message: "Cet élément disparaîtra de la carte pour tout le monde.",
    },
  },
  features: {
    title: "Éléments",
    search: "Rechercher un élément",
    count: "{{number}} sur la carte",
    showOnMap: "Voir {{name}} sur la carte",
    empty: {
      title: "Rien sur cette carte",
      message:
        "Les limites, les traques et les points tracés sur la carte apparaîtront ici.",
    },
    noMatch: {
      title: "Aucun élément trouvé",
      message: "Essayez un autre nom, une catégorie ou un numéro de poste.",
    },
  },
  access: {
    viewer: "Vous pouvez consulter ce territoire, pas le modifier.",
    editor: "Vous pouvez modifier ce territoire et y organiser une chasse.",
    guest:
      "Vous voyez ce territoire en tant qu’invité, jusqu’à la fin de la chasse.",
  },
  sharing: {
    title: "Partage",
    addHunters: "Partager avec des chasseurs",
    addGroup: "Partager avec un groupe",
    suspended: "Suspendu : ce groupe est ouvert à tous",
    viewer: {
      action: "Passer en lecture seule",
      description: "Voit la carte sans pouvoir la modifier",
    },
    editor: {
      action: "Autoriser la modification",
      description: "Trace, modifie et organise des chasses",
    },
    revoke: {
      action: "Retirer l’accès",
      confirm: "Retirer",
      title: "Retirer l’accès à {{name}} ?",
      message:
        "Un lien actif, un autre partage ou une invitation à une chasse peut encore y donner accès.",
    },
  },
  link: {
    title: "Lien de partage",
    description:
      "Tout chasseur qui ouvre le lien obtient le territoire en lecture seule. Il est valable 7 jours.",
    active: "Lien actif jusqu’au {{date}}",
    create: "Créer un lien",
    send: "Envoyer le lien",
    pendingCreation:
      "Le lien fonctionnera dès que ce téléphone l’aura transmis.",
    pendingRevocation:
      "L’ancien lien fonctionne tant que sa désactivation n’est pas transmise.",
    message:
      "Voici le territoire « {{name}} » sur Layon : {{url}}\n\nSi le lien ne s’ouvre pas, copiez ce message, puis touchez « Coller un lien reçu » dans la liste des territoires de l’onglet Carte.",
    revoke: {
      action: "Désactiver",
      title: "Désactiver ce lien ?",
      message:
        "Plus personne ne pourra l’utiliser. Ceux qui l’ont déjà ouvert gardent leur accès.",
    },
  },
  linkEntry: {
    title: "Coller un lien reçu",
    hint: "On vous a envoyé un territoire ? Copiez le lien, ou tout le message, et collez-le ici.",
    invalid: "Ce texte ne contient pas de lien Layon complet.",
    submit: "Ouvrir le territoire",
  },
  landing: {
    title: "Territoire partagé",
    signIn: "Connectez-vous pour ouvrir ce territoire.",
    offlineTitle: "Ce lien a besoin du réseau",
    refusedTitle: "Ce lien ne fonctionne pas",
    offlineMessage:
      "Restez sur cet écran : le territoire s’ouvrira au retour du réseau.",
  },
  delete: {
    action: "Supprimer le territoire",
    title: "Supprimer « {{name}} » ?",
    message:
      "Ses limites, traques et points seront effacés pour tout le monde, et ses chasses n’auront plus de carte.",
    confirm: "Supprimer",
  },
  leave: {
    action: "Quitter le territoire",
    title: "Quitter « {{name}} » ?",
    message:
      "Il sera retiré de ce téléphone, sauf si un groupe ou une chasse vous y donne accès.",
    confirm: "Quitter",
  },
  outbox: {
    createTerritory: "Nouveau territoire",
    renameTerritory: "Nom d’un territoire",
    deleteTerritory: "Suppression d’un territoire",
    leaveTerritory: "Départ d’un territoire",
    saveShare: "Partage d’un territoire",
    saveLink: "Lien de partage",
    saveFeature: "Élément de carte",
    saveFeatureBatch: "Éléments importés",
  },
  errors: {
    territory_not_found:
      "Ce territoire a été supprimé, ou vous n’y avez plus accès.",
    territory_read_only: "Vous n’avez pas le droit de modifier ce territoire.",
    territory_not_owned: "Seul le propriétaire du territoire peut le faire.",
    too_many_territories: "Vous avez atteint la limite de 100 territoires.",
    too_many_features:
      "Un territoire ne peut pas dépasser 5\u00a0000 éléments.",
    too_many_shares: "Un territoire ne peut pas dépasser 200 partages.",
    share_exists: "Ce groupe a déjà accès au territoire.",
    share_group_open:
      "Tout le monde peut rejoindre ce groupe. Choisissez un groupe sur demande.",
    share_group_not_joined: "Vous ne faites plus partie de ce groupe.",
    link_not_found:
      "Il est incomplet, ou son territoire n’existe plus. Demandez un nouveau lien.",
    link_expired: "Il a expiré au bout de 7 jours. Demandez un nouveau lien.",
    link_revoked:
      "Le propriétaire du territoire l’a désactivé. Demandez un nouveau lien.",
    invalid_coordinates: "Un point se trouve hors de la carte.",
    too_few_vertices: "Il faut au moins 3 points pour fermer un tracé.",
    too_many_vertices: "Un tracé ne peut pas dépasser 10\u00a0000 points.",
    self_intersection: "Le tracé se croise. Déplacez ou ôtez un point.",
    zero_area: "Ce tracé n’a pas de surface : ses points sont alignés.",
    hole_outside: "Une enclave doit rester à l’intérieur du tracé.",
    position_missing: "Placez d’abord le point sur la carte.",
  },
};
