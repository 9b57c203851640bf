// The headers that name each field, in English, French, Spanish, Portuguese and Indonesian and as field
// tools write them. Case, accents, punctuation and words such as "of" or "du" do not count.
//   usual:  names the field, also after a form's group ("plot-farmer_name", "data:Farmer name")
//   coded:  names it with one of CODE_WORDS before or after ("Plot ID", "Code parcelle"), and less surely
//           with one of NUMBER_WORDS
//   vague:  names it only as the whole header, and only when no usual header does
//   lastResort: names it only when nothing else does
//   place:  names the plot, which stands in for a farmer's name but never replaces one
//   ending: names it at the end of a longer header ("_GPS position_latitude")
export const HEADER_WORDS = {
  farmer_name: {
    usual: `farmer name, farmer, farmers name, farmer's name, name of farmer, farmer full name, producer,
      producer name, name of producer, grower, grower name, member name, owner name, nom du producteur,
      producteur, nom et prénom, nom et prénoms, nom prénoms, nom et prénoms du producteur, nom du planteur,
      planteur, nom de l'agriculteur, agriculteur, nom de l'exploitant, exploitant, nombre del productor,
      productor, nombre del agricultor, agricultor, nombre y apellido, nombres y apellidos, nome do produtor,
      produtor, nome do agricultor, farm operator name, operator name, nama petani, petani, nama pekebun, pekebun, nama pemilik`,
    vague: `name, full name, owner, nom, nom complet, propriétaire, nombre, nombre completo, propietario, nome,
      nome completo, proprietário, nama, nama lengkap, pemilik`,
    lastResort: `first name, first names, given name, given names, other names, farmer first name,
      operator first name, farm operator first name, nom de famille, nombres, primer nombre, primeiro nome,
      nama depan`,
    place: `farm name, farm, plot name, field name, nom de la parcelle, nom de l'exploitation, nombre de la finca,
      finca, nome da fazenda, fazenda, nome da propriedade, nama kebun`,
    ending: 'farmer name, producer name',
  },
  // The further columns of a name, in the order in which each language writes them.
  name_middle: {
    usual: 'middle name, middle names, postnom, segundo nombre, nome do meio, nama tengah',
  },
  name_rest: {
    usual: `last name, surname, family name, farmer last name, farmer surname, operator last name,
      farm operator last name, first surname, paternal surname, prénom, prénoms, prénom du producteur,
      prénoms du producteur, prénom du planteur, prénoms du planteur, apellido, apellidos, apellido paterno,
      ap paterno, primer apellido, apellido 1, apellidos del productor, sobrenome, primeiro sobrenome, apelido,
      nama belakang`,
  },
  name_last: {
    usual: `second surname, maternal surname, apellido materno, ap materno, segundo apellido, apellido 2,
      segundo sobrenome`,
  },
  latitude: {
    usual: `latitude, lat, latitud, lintang, garis lintang, centroid lat, centroid latitude, lat dd,
      latitude dd, decimal latitude, latitude gps`,
    vague: 'y, point y, y coord, coord y, y coordinate, coordonnée y, coordenada y, koordinat y',
    ending: 'latitude, latitud, lat, lintang',
  },
  longitude: {
    usual: `longitude, lon, long, lng, longitud, bujur, garis bujur, centroid lon, centroid longitude, lon dd,
      long dd, longitude dd, decimal longitude, longitude gps`,
    vague: 'x, point x, x coord, coord x, x coordinate, coordonnée x, coordenada x, koordinat x',
    ending: 'longitude, longitud, lon, lng, gps long, bujur',
  },
  point: {
    usual: `point, geopoint, gps, gps point, point gps, gps location, gps coordinates, coordinates, lat lon,
      lat long, lat lng, latitude longitude, geolocation, coordonnées, coordonnées gps, géolocalisation,
      coordenadas, coordenadas gps, punto gps, ponto gps, koordinat, titik koordinat, field center,
      field centre, centroid, lon lat, long lat, lng lat, longitude latitude`,
    vague: 'location, position, localisation, ubicación, punto, localização, ponto, titik, lokasi',
    ending: 'geopoint',
  },
  polygon: {
    usual: `polygon, boundary, geometry, geom, the geom, wkt, wkt geom, geometry wkt, geojson, geoshape,
      polygon coordinates, polygone, contour, géométrie, limites, polígono, geometría, poligon, geometri,
      batas, batas lahan`,
    vague: 'geo, shape',
    ending: 'polygon, boundary, geoshape, wkt',
  },
  size: {
    usual: `farm size, plot size, field size, land size, farm area, plot area, field area, land area,
      declared size, declared area, superficie, superficie de la parcelle, surface de la parcelle,
      superficie déclarée, taille de la parcelle, área de la finca, área de la parcela, tamaño de la finca,
      área da propriedade, área do talhão, área plantada, luas, luas lahan, luas kebun, luas area, hectarage,
      farm unit area, farm unit size, parcel area, parcel size, superficie de l'unité agricole, área del lote,
      área del predio, área de la unidad de finca, área da parcela, luas plot, luas persil`,
    vague: 'size, area, surface, taille, tamaño, extensión, tamanho, ukuran',
    lastResort: `total area, total farm area, certified area, área total, área total de la finca, superficie totale,
      superficie total, surface totale`,
    ending: 'farm size, plot size, field size, farm area, plot area, field area',
  },
  size_unit: {
    usual: 'size unit, area unit, unit, units, unité, unité de surface, unidad, unidade, satuan, satuan luas',
    vague: 'unit of measure, uom, unité de mesure, unidad de medida, unidade de medida',
    ending: 'size unit, area unit, size units, area units',
  },
  commodity: {
    usual: `commodity, crop, crop type, main crop, primary crop, certified crop, commodity type, culture, type de culture,
      culture principale, spéculation, filière, matière première, cultivo, tipo de cultivo, materia prima, rubro,
      cultura, komoditas, komoditi, tanaman, jenis tanaman`,
    vague: 'product, produce, produit, producto, produto, produk',
  },
  commodity_other: { usual: 'commodity other, other commodity, crop other, other crop' },
  member_id: {
    usual: 'internal farm id, internal farmer id, internal id, matricule, matrícula, identifiant interne, id interno',
    coded: `member, membership, farmer, producer, grower, producteur, planteur, membre, adhérent, agriculteur,
      productor, socio, asociado, agricultor, produtor, membro, cooperado, associado, petani, pekebun, anggota`,
  },
  plot_id: {
    coded: `plot, parcel, field, farm unit, farm plot, garden, parcelle, champ, unité agricole, parcela,
      unidad de finca, predio, talhão, gleba, lahan, kebun, persil`,
    usual: 'unique plot id, plot unique id, code parce',
    vague: `farm id, farm code, farm no, farm number, code exploitation, número de lote, polygon id, code plantation, id plantation, id lote, código de lote, id finca,
      código de finca, id da propriedade, código da propriedade`,
    lastResort: 'plot, parcel, parcelle, parcela, talhão, production place',
  },
  village: {
    usual: `village, farm village, village name, village city, community, localité, nom du village, aldea, comunidad, vereda,
      pueblo, caserío, localidad, aldeia, comunidade, povoado, vila, localidade, desa, nama desa, kampung`,
    vague: 'town, locality, campement, dusun, kelurahan',
  },
  district: {
    usual: 'district, farm district, district name, département, distrito, municipio, kabupaten, distrik',
    vague: 'county, sous-préfecture, kecamatan, departamento, woreda',
    lastResort: `region, province, provincia, região, provinsi, admin level 1, district state province,
      district state province or region`,
  },
  country: {
    usual: 'producer country, country code, code pays, código de país, kode negara, country iso',
    vague: `country, country name, country of production, country of origin, origin country, pays, pays d'origine,
      pays de production, país, país de origen, país de producción, país de origem, país de produção, negara,
      negara asal, iso2`,
  },
  id: { vague: 'id, uuid' },
  captured_at: {
    usual: `captured at, capture date, date captured, collection date, date of collection, date collected,
      survey date, mapping date, date de collecte, date de capture, date de relevé, fecha de captura,
      fecha de registro, data de coleta, data de captura, tanggal pengambilan, tanggal survei`,
    vague: 'date, created at, fecha, data, tanggal, today, timestamp, created client timestamp',
    lastResort: 'submission date, submission time',
  },
  accuracy: {
    usual: 'accuracy, accuracy m, gps accuracy, précision gps, precisión, precisão, akurasi',
    ending: 'accuracy, precision',
  },
  // Only our own exports have these, under these very names.
  held_back: {},
  accepted_warnings: {},
  capture_notes: {},
  export_key: {},
};

export const CODE_WORDS = `id, code, uid, unique id, ref, reference, identifier, identifiant, identifiant unique,
  code unique, código, cod, clave, identificador, kode`;

export const NUMBER_WORDS = 'number, no, n, nr, num, numéro, nro, nomor';

export const FILLER_WORDS = 'of, the, in, du, de, d, des, la, l, le, en, del, el, do, da, em, dalam';
