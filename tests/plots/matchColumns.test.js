import { HEADER_WORDS } from '../../src/plots/formats/table/headerWords';
import { matchColumns, missingFields } from '../../src/plots/formats/table/matchColumns';
import { readHeader } from '../../src/plots/formats/table/readHeader';
import { collectionOf, farmsOf, tableOf } from './support/files';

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
    Object.values(kinds).flatMap((list) => list.split(',')).filter((word) => readHeader(word).field !== field)
  ));
  expect(misread).toEqual([]);
});

test.each([
  ['Nom;Prénoms', 'KOUAME;Yao Jean', 'KOUAME Yao Jean'],
  ['Last Name;First Name', 'Boadu;Kofi', 'Kofi Boadu'],
  ['Nombre;Apellido', 'Juan;Pérez', 'Juan Pérez'],
  ['Nom;Prénom', 'Koffi;Koffi', 'Koffi Koffi'],
  ['Nom;Prénom', 'Koné;N/A', 'Koné'],
  ['Surname;Other names', 'Boadu;', 'Boadu'],
  ['Farmer name;First name;Last name', 'Kofi Boadu;Kofi;BOADU', 'Kofi Boadu'],
])('a name under "%s" as "%s" is "%s"', (headers, cells, name) => {
  expect(farmsOf(`${headers};lat;lon;size\n${cells};6.204517;-2.487631;2`)[0].farmerName).toBe(name);
});
