import { HEADER_WORDS } from '../../src/plots/formats/table/headerWords';
import { matchColumns, missingFields } from '../../src/plots/formats/table/matchColumns';
import { readHeader } from '../../src/plots/formats/table/readHeader';
import {
  collectionOf, farmsOf, previewOf, tableOf,
} from './support/files';

const SHAPE = '6.204517 -2.487631 0 0;6.204517 -2.486727 0 0;6.205421 -2.486727 0 0';
const WKT = 'POLYGON ((-2.487631 6.204517, -2.486727 6.204517, -2.486727 6.205421, -2.487631 6.204517))';
const POINT = {
  farmerName: 'Ama', latitude: 6.204517, longitude: -2.487631, declaredSize: 2,
};
const BOUNDARY = { farmerName: 'Ama', geometryType: 'polygon', latitude: 6.204818 };

test.each([
  ['TerraTrac', `remote_id,farmer_name,member_id,collection_site,agent_name,farm_village,farm_district,farm_size,latitude,longitude,polygon,created_at,updated_at
    9f,Ama,007,North,Yaw,Kibo,Juaboso,2.0,6.204517,-2.487631,"[[6.204517, -2.487631]]",Sat Mar 14 11:15:00 GMT+02:00 2026,x`,
  {
    ...POINT, memberId: '007', village: 'Kibo', district: 'Juaboso', capturedAt: '2026-03-14T09:15:00.000Z',
  }],
  ['ODK', `SubmissionDate,who-farmer_name,household-size,plot-area_acres,plot-gps-Latitude,plot-gps-Longitude,plot-gps-Altitude,plot-gps-Accuracy,meta-instanceName,SubmitterName
    2026-03-14T09:15:00.000Z,Ama,7,2,6.204517,-2.487631,210,44.5,x,Yaw`,
  {
    ...POINT, sizeUnit: 'acre', accuracyM: 44.5, validationNotes: expect.arrayContaining([expect.stringMatching(/45 m/)]),
  }],
  ['Kobo', `"start";"Name of the farmer";"Where is it?";"_Where is it?_latitude";"_Where is it?_longitude";"_Where is it?_precision";"Farm size (ha)";"_id"
    "x";"Ama";"6.204517 -2.487631 0 5";"6.204517";"-2.487631";"5";"2";"81"`.replace(/\n +/, '\n'), { ...POINT, accuracyM: 5 }],
  ['Kobo, with a boundary question', `Farmer;Walk round the plot\nAma;"${SHAPE}"`, BOUNDARY],
  ['Open Foris Ground', `system:index,geometry,data:Farmer name,data:contributor_name\n1,"${WKT}",Ama,Yaw`, BOUNDARY],
  ['ArcGIS', 'name,Shape,has_polygon,location,POINT_X,POINT_Y,area\nAma,Point,no,Kibo 2,-2.487631,6.204517,2', POINT],
  ['QGIS', 'X,Y,fid,name,area\n-2.487631,6.204517,1,Ama,2', POINT],
  ['Whisp', 'plotId,Area,Geometry_type,Country,ProducerCountry,Centroid_lon,Centroid_lat,Unit,ProducerName\n1,2,Point,GHA,GH,-2.487631,6.204517,ha,Ama',
    { ...POINT, country: 'GH' }],
  ['Spanish', 'Nombre del productor;Latitud;Longitud;Área;Cultivo\nAma;6,204517;-2,487631;2;café', POINT],
  ['Portuguese', 'Nome do produtor;Latitude;Longitude;Área (ha);Cultura\nAma;6,204517;-2,487631;2;soja', POINT],
  ['Indonesian', 'No;Nama Petani;Lintang;Bujur;Luas Lahan;Komoditas\n1;Ama;6,204517;-2,487631;2;karet', POINT],
])('a file from %s needs no help', (_, text, farm) => {
  expect(matchColumns(tableOf(text)).contested).toEqual({});
  expect(farmsOf(text)).toMatchObject([farm]);
});

test('an EU file names a plot by its producer, else by its place', () => {
  const geometry = { type: 'Point', coordinates: [-2.487631, 6.204517] };
  expect(farmsOf(collectionOf([
    [{
      ProducerName: 'Ama', ProducerCountry: 'GH', ProductionPlace: 'Kibo 1', Area: 2,
    }, geometry],
    [{ ProducerCountry: 'CI', ProductionPlace: 'Kibo 2', Area: 2 }, geometry],
  ]))).toMatchObject([{ ...POINT, country: 'GH' }, { farmerName: 'Kibo 2', country: 'CI' }]);
});

test('a field that two columns name is left to the user, unless one is empty, a copy or our own name', () => {
  const match = (headers, cells) => matchColumns(tableOf(`name,lat,lon,${headers}\nAma,6.204517,-2.487631,${cells}`));
  expect(match('area_ha,area_acres', '1,2.5')).toMatchObject({ contested: { size: [3, 4] } });
  expect(match('area_ha,area_acres', '1,2.5').columns.size).toBeUndefined();
  expect(match('area_ha,area_acres', ',2.5').columns.size).toBe(4);
  expect(match('area_ha,superficie', '1,1').columns.size).toBe(3);
  expect(match('area_ha,size', '1,2.5').columns.size).toBe(4);
});

test('what is missing depends on whether the file has boundaries', () => {
  const missing = (text, choices) => (
    missingFields(tableOf(text), matchColumns(tableOf(text)).columns, choices)
  );
  expect(missing('a,b\n1,2')).toEqual(['farmer_name', 'position', 'size']);
  expect(missing('code,wkt\n1,POINT (2.1 6.2)', { numberPlots: true })).toEqual(['size']);
  expect(missing(`code,wkt\n1,"${WKT}"`, { numberPlots: true })).toEqual([]);
});

test('no header word is claimed by two fields', () => {
  const misread = Object.entries(HEADER_WORDS).flatMap(([field, kinds]) => (
    Object.entries(kinds).flatMap(([kind, list]) => list.split(',').map((word) => (kind === 'coded' ? `${word} ID` : word)))
      .filter((word) => readHeader(word).field !== field)
  ));
  expect(misread).toEqual([]);
});

test.each([
  ['Nom;Prénoms', 'KOUAME;Yao Jean', 'KOUAME Yao Jean'],
  ['Last Name;First Name', 'Boadu;Kofi', 'Kofi Boadu'],
  ['Nombre;Apellido', 'Juan;Pérez', 'Juan Pérez'],
  ['Nombre;Apellido paterno;Apellido materno', 'Juan Carlos;Quispe;Quispe', 'Juan Carlos Quispe Quispe'],
  ['Segundo apellido;Primer apellido;Primer nombre;Segundo nombre', 'Rojas;Díaz;Ana;María', 'Ana María Díaz Rojas'],
  ['Nom;Postnom;Prénom', 'Ilunga;Kasongo;Marie', 'Ilunga Kasongo Marie'],
  ['Nom;Prénom', 'Koffi;Koffi', 'Koffi Koffi'],
  ['Nom;Prénom', 'Koné;N/A', 'Koné'],
  ['Surname;Other names', 'Boadu;', 'Boadu'],
  ['Farmer name;First name;Last name', 'Kofi Boadu;Kofi;BOADU', 'Kofi Boadu'],
])('a name under "%s" as "%s" is "%s"', (headers, cells, name) => {
  expect(farmsOf(`${headers};lat;lon;size\n${cells};6.204517;-2.487631;2`)[0].farmerName).toBe(name);
});

describe('plot IDs and own columns', () => {
  const headersOf = (text) => {
    const table = tableOf(text);
    const { columns } = matchColumns(table);
    return Object.fromEntries(Object.keys(columns).map((field) => [field, table.headers[columns[field]]]));
  };
  const withPoints = (header, ...cells) => (
    [`name,lat,lon,size,${header}`, ...cells.map((cell, index) => `Grower ${index},6.2${index}4517,-2.487631,2,${cell}`)].join('\n')
  );

  test.each([
    'Plot ID', 'plotId', 'PLOT_CODE', 'Plot No.', 'Plot #', 'Parcel reference', 'Farm Unit ID*', 'Farm ID', 'data-plot-plot_id',
    'Code parcelle', 'N° de la parcelle', 'Identifiant unique de la parcelle', 'Parcelle', 'Código de parcela', 'Nº Parcela',
    'ID del predio', 'Código do talhão', 'Número da gleba', 'ID Lahan', 'Kode Kebun', 'No. Persil', 'ProductionPlace',
  ])('"%s" holds the plot ID', (header) => {
    expect(headersOf(withPoints(header, 'GH-01', 'GH-02')).plot_id).toBe(header);
  });

  test.each([
    ['fid', '1', '2'], ['OBJECTID', '1', '2'], ['No', '1', '2'], ['Number of plots', '1', '2'], ['Plot', 'By the river', 'Old farm'],
    ['ProductionPlace', 'Kibo 1a2b3c4d', 'Kibo 5e6f7a8b'], ['ProductionPlace', 'K-1', 'K-1'], ['Plot No', '1', '1'],
    ['plotId,Geometry_type,Centroid_lon', '1,Point,', '2,Point,'],
  ])('"%s" with %s and %s does not', (header, ...cells) => {
    expect(headersOf(withPoints(header, ...cells)).plot_id).toBeUndefined();
  });

  test("a certification registry's sheet needs no help", () => {
    expect(farmsOf(`Internal Farm ID*,National Farm ID,Farm Unit ID*,Farm operator first name*,Farm operator last name*,Total farm area (ha),"Farm unit area*\n(ha)",Village/City,Latitude,Longitude
      M-17,GH998,M-17-A,Ama,Boateng,7,2,Kibo,6.204517,-2.487631`)).toMatchObject([{
      ...POINT, farmerName: 'Ama Boateng', memberId: 'M-17', plotId: 'M-17-A', village: 'Kibo',
    }]);
  });

  test("beside the ID of a plot, a farm's is the member's", () => {
    expect(headersOf(withPoints('Farm ID,Plot ID', 'F1,F1-1'))).toMatchObject({ member_id: 'Farm ID', plot_id: 'Plot ID' });
  });

  test('an update leaves columns that only sound like fields to the user', () => {
    expect(headersOf('Plot ID;Date;Area;Unit;Precision;Held back\nM1-1;14/03/2026;North;Unit 3;high;no')).toEqual({ plot_id: 'Plot ID' });
  });

  test.each(['Plot ID,Plot name', 'ProductionPlace,Note'])('under "%s" a place names a new farm, but renames none', (headers) => {
    const site = farmsOf(withPoints('Plot ID', 'P-1')).map((farm) => ({ ...farm, id: 'known' }));
    const text = `${headers},lat,lon,size\nP-1,Hill,6.204517,-2.487631,3\nP-2,P-2,6.304517,-2.487631,3`;
    expect(previewOf(text, {}, site).rows.map(({ status, farm }) => [status, farm.farmerName]))
      .toEqual([['update', 'Grower 0'], ['valid', 'P-2']]);
  });

  test("in our own export, the columns after the key are the user's", () => {
    expect(headersOf('id,farmer_name,export_key,Surname,GPS,Farm ID\n1,Ama,x,Boateng,6.204517 -2.487631,F1'))
      .toEqual({ id: 'id', farmer_name: 'farmer_name', export_key: 'export_key' });
  });
});
