export const en = {
  import: {
    fields: { name_middle: 'Middle name', name_last: 'Second surname' },
  },
  questions: {
    where: {
      one: 'Column “%{header}”, %{count} row: %{example}',
      other: 'Column “%{header}”, %{count} rows, such as: %{example}',
    },
    pairOrder: {
      title: 'Where do these plots lie?',
      'lat-lon': 'Latitude first',
      'lon-lat': 'Longitude first',
      waiting: 'These rows are refused until you choose.',
    },
    letterO: {
      title: 'What does the letter O mean?',
      east: 'East (Ost)',
      west: 'West (ouest, oeste)',
      waiting: 'These rows have no position until you choose.',
    },
    decimalMark: {
      title: 'Which is the decimal mark?',
      point: 'Point',
      comma: 'Comma',
      about: 'about %{size}',
      waiting: 'These rows have no size until you choose.',
    },
    dateOrder: {
      title: 'How are the dates written?',
      'day-first': 'Day first',
      'month-first': 'Month first',
      waiting: 'These dates are left out until you choose.',
    },
    rowsAreCorners: {
      label: 'Each row is a corner',
      hint: {
        one: 'One plot ID comes back at different places. Join its rows, in their order, into a boundary.',
        other: '%{count} plot IDs come back at different places. Join the rows of each, in their order, into a boundary.',
      },
    },
    meaningOf: '“%{word}” means',
    moreWords: { one: 'Show %{count} more word', other: 'Show more of the %{count} other words' },
    words: {
      title: 'Unknown commodities',
      intro: 'Only the seven covered commodities go into the EU file.',
      none: 'Another crop',
    },
    countryWords: {
      title: 'Unknown countries',
      intro: 'These plots stay out of the EU file until their country is known.',
      none: 'Not known',
    },
    unitWords: {
      title: 'Unknown units',
      intro: 'Sizes in any other unit have to be converted in the file.',
      none: 'Another unit',
    },
    size: {
      label: 'Size of points without one',
      hint: {
        one: 'For the point that has none. The EU system counts such a point as 4 ha.',
        other: 'For the %{count} points that have none. The EU system counts such a point as 4 ha.',
      },
    },
  },
};

export const fr = {
  import: {
    fields: { name_middle: 'Deuxième prénom ou postnom', name_last: 'Second nom de famille' },
  },
  questions: {
    where: {
      one: 'Colonne « %{header} », %{count} ligne : %{example}',
      other: 'Colonne « %{header} », %{count} lignes, par exemple : %{example}',
    },
    pairOrder: {
      title: 'Où se trouvent ces parcelles ?',
      'lat-lon': 'Latitude d’abord',
      'lon-lat': 'Longitude d’abord',
      waiting: 'Ces lignes sont refusées tant que vous n’avez pas choisi.',
    },
    letterO: {
      title: 'Que désigne la lettre O ?',
      east: 'L’est (Ost)',
      west: 'L’ouest',
      waiting: 'Ces lignes n’ont pas de position tant que vous n’avez pas choisi.',
    },
    decimalMark: {
      title: 'Quel est le séparateur décimal ?',
      point: 'Le point',
      comma: 'La virgule',
      about: 'environ %{size}',
      waiting: 'Ces lignes n’ont pas de superficie tant que vous n’avez pas choisi.',
    },
    dateOrder: {
      title: 'Comment les dates sont-elles écrites ?',
      'day-first': 'Jour d’abord',
      'month-first': 'Mois d’abord',
      waiting: 'Ces dates ne sont pas reprises tant que vous n’avez pas choisi.',
    },
    rowsAreCorners: {
      label: 'Chaque ligne est un sommet',
      hint: {
        one: 'Un code de parcelle revient à plusieurs endroits. Reliez ses lignes, dans l’ordre, en un contour.',
        other: '%{count} codes de parcelle reviennent à plusieurs endroits. Reliez les lignes de chacun, dans l’ordre, en un contour.',
      },
    },
    meaningOf: '« %{word} » désigne',
    moreWords: { one: 'Afficher %{count} autre mot', other: 'Afficher la suite des %{count} autres mots' },
    words: {
      title: 'Produits inconnus',
      intro: 'Seuls les sept produits couverts entrent dans le fichier UE.',
      none: 'Une autre culture',
    },
    countryWords: {
      title: 'Pays inconnus',
      intro: 'Ces parcelles restent hors du fichier UE tant que leur pays est inconnu.',
      none: 'Inconnu',
    },
    unitWords: {
      title: 'Unités inconnues',
      intro: 'Les superficies dans toute autre unité sont à convertir dans le fichier.',
      none: 'Une autre unité',
    },
    size: {
      label: 'Superficie des points qui n’en ont pas',
      hint: {
        one: 'Pour le point qui n’en a pas. Le système de l’UE compte un tel point pour 4 ha.',
        other: 'Pour les %{count} points qui n’en ont pas. Le système de l’UE compte un tel point pour 4 ha.',
      },
    },
  },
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
