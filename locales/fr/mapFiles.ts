export const mapFiles = {
  title: "Importer un fichier",
  pickFile: "Choisir un fichier",
  pickAnotherFile: "Choisir un autre fichier",
  failureTitle: "Import impossible",
  guide: {
    title: "Votre carte existe déjà ?",
    message:
      "Récupérez ses limites, ses traques et ses postes. Vous vérifiez chaque élément avant de l’ajouter.",
    formats: "Formats acceptés",
    gpx: {
      title: "GPX",
      description:
        "Points et traces fermées d’un GPS ou d’une application de randonnée",
    },
    kml: {
      title: "KML et KMZ",
      description:
        "Dessins faits sur Google Earth, le Géoportail ou map.geo.admin.ch",
    },
    geojson: {
      title: "GeoJSON",
      description:
        "Cadastre ou QGIS, en WGS 84, Lambert-93, MN95, Lambert 72 ou Lambert 2008",
    },
    limits:
      "Jusqu’à 20\u00a0Mo et 5\u00a0000\u00a0éléments. Le fichier est lu sur votre téléphone, même sans réseau.",
  },
  destination: {
    title: "Importer dans",
    new: "Un nouveau territoire",
    existing: "Un territoire existant",
    existingHint: "Ses éléments sont conservés",
  },
  sections: {
    areas: "Surfaces",
    points: "Points",
    skipped: "Éléments ignorés",
  },
  preview: {
    boundaryCount_one: "{{count}} limite",
    boundaryCount_other: "{{count}} limites",
    itemCount_one: "{{count}} élément",
    itemCount_other: "{{count}} éléments",
    skippedCount_one: "{{count}} élément ignoré",
    skippedCount_other: "{{count}} éléments ignorés",
    unnamed: "Sans nom",
    excluded: "Écarté",
    editAll: "Tout modifier",
    editSection: "Tout modifier : {{title}}",
    choiceHint_one: "Choisissez son type, ou écartez-le de l’import.",
    choiceHint_other: "Choisissez leur type, ou écartez-les de l’import.",
    truncatedItem: "Texte raccourci",
    truncated_one:
      "Le texte d’un élément est raccourci : 80 caractères pour le nom, recopié dans les notes, et 1\u00a0000 pour les notes.",
    truncated_other:
      "Le texte de {{count}} éléments est raccourci : 80 caractères pour le nom, recopié dans les notes, et 1\u00a0000 pour les notes.",
    nothingImportable:
      "Aucun élément de ce fichier ne peut être importé. Layon accepte les points et les tracés fermés.",
    save_zero: "Rien à importer",
    save_one: "Importer {{count}} élément",
    save_other: "Importer {{count}} éléments",
    saved_one: "{{count}} élément importé",
    saved_other: "{{count}} éléments importés",
  },
  skipReasons: {
    open_line: "Ce tracé ne revient pas à son point de départ",
    self_intersection: "Ce tracé se croise",
    too_few_vertices: "Ce tracé a moins de 3 points",
    too_many_vertices: "Ce tracé dépasse 10\u00a0000 points",
    zero_area: "Ce tracé n’a pas de surface",
    invalid_coordinates: "Ses coordonnées sont illisibles ou hors de la carte",
    projected_coordinates:
      "Ses coordonnées sont en mètres, sans projection indiquée",
    no_geometry: "Il n’a ni position ni tracé complet",
    image_overlay: "C’est une image posée sur la carte",
    network_link: "C’est un lien vers un autre fichier",
  },
  fileErrors: {
    empty_file: "Ce fichier est vide. Exportez-le de nouveau.",
    file_too_large:
      "Ce fichier dépasse 20\u00a0Mo, tel quel ou une fois décompressé. Exportez seulement votre territoire.",
    unsupported_format:
      "Ce fichier n’est pas au format GPX, KML, KMZ ou GeoJSON.",
    not_utf8:
      "Le texte de ce fichier n’est pas encodé en UTF-8. Exportez-le de nouveau en choisissant cet encodage.",
    malformed_file:
      "Ce fichier est abîmé ou incomplet. Téléchargez-le ou exportez-le de nouveau.",
    archive_without_kml:
      "Cette archive ne contient aucun fichier KML. Décompressez-la, ou exportez son contenu en KML ou en GeoJSON.",
    unknown_crs:
      "La projection {{crsName}} n’est pas prise en charge. Exportez le fichier en WGS 84, Lambert-93, MN95, Lambert 72 ou Lambert 2008.",
    missing_crs:
      "Les coordonnées de ce fichier sont en mètres, mais leur projection n’est pas indiquée. Exportez-le en WGS 84 (EPSG:4326).",
    no_features: "Ce fichier ne contient aucun point ni tracé.",
    too_many_features:
      "Ce fichier dépasse 5\u00a0000 éléments, la limite d’un territoire. Exportez-en une partie.",
    unreadable:
      "Le téléphone n’a pas pu lire ce fichier. Enregistrez-le sur le téléphone, puis réessayez.",
  },
  export: {
    title: "Exporter le territoire",
    kml: {
      title: "Fichier KML",
      description: "Pour Google Earth et la plupart des applications de cartes",
    },
    geojson: {
      title: "Fichier GeoJSON",
      description: "Pour QGIS et les logiciels de cartographie",
    },
  },
  errors: {
    export_forbidden: "Un invité ne peut pas exporter le territoire.",
    export_empty: "Ce territoire n’a encore aucun élément à exporter.",
  },
};
