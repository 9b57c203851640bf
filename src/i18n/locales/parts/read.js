export const en = {};

export const fr = {
  messages: {
    'order-ambiguous': '« %{text} » peut commencer par la latitude ou par la longitude. Indiquez laquelle vient d’abord dans ce fichier.',
    'position-unreadable_letter': 'Le O de « %{text} » peut désigner l’est ou l’ouest. Indiquez son sens dans ce fichier.',
    'number-ambiguous': 'La superficie « %{text} » est ambiguë : elle peut valoir %{small} ou %{large}. Indiquez le séparateur décimal de ce fichier, ou écrivez-la sans séparateur de milliers.',
    'date-ambiguous': 'La date « %{text} » est ambiguë et n’est pas reprise. Indiquez si ce fichier commence par le jour ou par le mois.',
    'country-unknown': 'Le pays « %{text} » est inconnu, ou peut en désigner deux. Choisissez le pays, ou donnez son code à deux lettres, comme CI.',
    'format-unknown_shapefile': 'Le fichier est un shapefile. Ouvrez-le dans QGIS, exportez-le en GeoJSON en WGS84 (EPSG:4326), et importez ce fichier.',
    'format-unknown_zippedShapefile': 'Le fichier est un shapefile compressé. Ouvrez-le dans QGIS, exportez-le en GeoJSON en WGS84 (EPSG:4326), et importez ce fichier.',
    'format-unknown_geopackage': 'Le fichier est un GeoPackage ou une autre base de données. Exportez ses parcelles en GeoJSON en WGS84 (EPSG:4326), et importez ce fichier.',
    'format-unknown_workbook': 'Le fichier est un classeur. Ouvrez-le, choisissez Enregistrer sous, puis « CSV UTF-8 », et importez ce fichier.',
    'format-unknown_kmz': 'Le fichier est un KMZ, c’est-à-dire du KML compressé. Convertissez-le d’abord en GeoJSON ou en CSV.',
    'format-unknown_zip': 'Le fichier est une archive zip. Décompressez-la, et importez le fichier CSV ou GeoJSON qu’elle contient.',
    'line-skipped_comment': 'Cette ligne est un commentaire : elle est ignorée.',
    'line-skipped_rule': 'Cette ligne ne contient que des tirets ou d’autres signes : elle est ignorée.',
    'line-skipped_header': 'Cette ligne répète l’en-tête : elle est ignorée.',
    'line-skipped_total': 'Cette ligne est un total : elle est ignorée. S’il s’agit d’une parcelle, remplissez ses autres cellules.',
    'line-skipped_units': 'Cette ligne donne les unités des colonnes : elle est lue avec l’en-tête.',
  },
};
