export const mapFiles = {
  title: "Importer un fichier",
  reading: "Lecture du fichier…",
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
        "Cadastre ou QGIS, en WGS\u00a084, Lambert-93, MN95, Lambert\u00a072 ou Lambert\u00a02008",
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
    exclude: "Ne pas importer",
    excluded: "Écarté",
    editAll: "Tout modifier",
    editSection: "Tout modifier : {{title}}",
    choiceHint_one: "Choisissez son type.",
    choiceHint_other: "Choisissez leur type.",
    truncatedItem: "Texte raccourci",
    truncated_one:
      "Un élément a un texte trop long. Un nom de plus de 80\u00a0caractères est recopié dans les notes, elles-mêmes coupées à 1\u00a0000\u00a0caractères.",
    truncated_other:
      "{{count}} éléments ont un texte trop long. Un nom de plus de 80\u00a0caractères est recopié dans les notes, elles-mêmes coupées à 1\u00a0000\u00a0caractères.",
    duplicates_one:
      "{{count}} élément est déjà sur ce territoire, au même endroit.",
    duplicates_other:
      "{{count}} éléments sont déjà sur ce territoire, au même endroit.",
    excludeDuplicates_one: "Écarter le doublon",
    excludeDuplicates_other: "Écarter les doublons",
    nothingImportable:
      "Aucun élément de ce fichier ne peut être importé. Layon accepte les points et les tracés fermés.",
    save_zero: "Rien à importer",
    save_one: "Importer {{number}} élément",
    save_other: "Importer {{number}} éléments",
    saved_one: "{{count}} élément importé",
    saved_other: "{{count}} éléments importés",
  },
  skipReasons: {
    open_line: "Ce tracé ne revient pas à son point de départ",
    self_intersection: "Ce tracé se croise",
    too_few_vertices: "Ce tracé a moins de 3 points",
    too_many_vertices: "Ce tracé dépasse 10\u00a0000 points",
    zero_area: "Ce tracé n’a pas de surface",
    hole_outside: "Une enclave dépasse de ce tracé",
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
      "Ce fichier est abîmé ou incomplet. Essayez de le télécharger ou de l’exporter de nouveau.",
    archive_without_kml:
      "Cette archive ne contient aucun fichier KML. Décompressez-la, ou exportez son contenu en KML ou en GeoJSON.",
    unknown_crs:
      "La projection {{crsName}} n’est pas prise en charge. Exportez le fichier en WGS\u00a084, Lambert-93, MN95, Lambert\u00a072 ou Lambert\u00a02008.",
    missing_crs:
      "Les coordonnées de ce fichier sont en mètres, mais leur projection n’est pas indiquée. Exportez-le en WGS\u00a084 (EPSG:4326).",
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
