import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { notesOn, readZones } from '../../server/city/zoneFile/read';
import { zoneKey } from '../../server/city/zoneText';
import { box, zone } from '../support/city';
import { shapefile, zipped } from '../support/zoneFiles';

const MB = 1024 * 1024;
const BOUNDS = { south: 24.5, west: 66.5, north: 25.7, east: 67.7 };
const RING = box(67, 24.8, 67.2, 25);
const NEXT_DOOR = box(67.2, 24.8, 67.3, 25);
const METRES = box(300000, 2750000, 310000, 2760000);
const POINT = { type: 'Point', coordinates: [67.1, 24.9] };

const geoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const withFields = (properties) => ({ ...zone('', RING), properties });
const kmlPolygon = (ring) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const kml = (...placemarks) =>
  `<?xml version="1.0"?><kml><Document>${placemarks.map((inside) => `<Placemark>${inside}</Placemark>`).join('')}</Document></kml>`;
const EAST = `<name>East</name>${kmlPolygon(RING)}`;
const EAST_SHP = shapefile([{ name: 'East', rings: [RING] }]);

const read = (content, zoneName?) => readZones(Buffer.from(content), zoneName, BOUNDS);

async function load(content, zoneName?) {
  const file = await read(content, zoneName);
  expect(file.cause).toBeUndefined();
  const zones = Object.fromEntries(file.zones.map(({ name, outline }) => [name, JSON.parse(outline.json).coordinates]));
  return { zones, notes: notesOn(file) };
}

test.each(
  Object.entries({
    GeoJSON: geoJson(zone('East', RING)),
    'a byte-order mark': `\ufeff${geoJson(zone('East', RING))}`,
    'UTF-16': Buffer.from(`\ufeff${geoJson(zone('East', RING))}`, 'utf16le'),
    'a lone feature': JSON.stringify(zone('East', RING)),
    'a list of features': JSON.stringify([zone('East', RING)]),
    'a NAME property beside an empty name': geoJson(withFields({ name: '', NAME: ' East ' })),
    'Latin-1 in a field that is not read': Buffer.from(geoJson(withFields({ name: 'East', by: 'José' })), 'latin1'),
    KML: kml(EAST),
    'KML in UTF-16': Buffer.from(`\ufeff${kml(EAST)}`, 'utf16le'),
    'KML after a byte-order mark and a blank line': `\ufeff\r\n${kml(EAST)}`,
    'KML with spaces after commas': kml(EAST.replaceAll(',', ', ')),
    'KML with escaped line ends': kml(EAST.replaceAll(' ', '&#xD;\n')),
    'KML with a bare ampersand': kml(`<description>Water & Sewerage</description>${EAST}`),
    'KML with undeclared prefixes': kml(`<gx:hidden esri:id="1" xml:lang="en"/>${EAST}`),
    'KML with a prefix on every tag': kml(EAST).replace(/<(\/?)(?=\w)/g, '<$1ns0:'),
    'KML named in ExtendedData': kml(
      `<ExtendedData><Data name="Name"><value>East</value></Data></ExtendedData>${kmlPolygon(RING)}`,
    ),
    'KMZ with a large picture': zipped({ 'files/map.png': Buffer.alloc(21 * MB), 'doc.kml': kml(EAST) }),
    'zipped GeoJSON': zipped({ 'zones.geojson': geoJson(zone('East', RING)) }),
    'a Shapefile': zipped(EAST_SHP),
    'a Shapefile from a Mac, in a folder and in capitals': zipped({
      'Wards/ZONES.SHP': EAST_SHP['zones.shp'],
      'Wards/zones.dbf': EAST_SHP['zones.dbf'],
      '__MACOSX/Wards/._ZONES.SHP': 'shadow',
    }),
    'a Shapefile with padding': zipped({
      ...EAST_SHP,
      'zones.shp': Buffer.concat([EAST_SHP['zones.shp'], Buffer.alloc(30, 1)]),
    }),
  }),
)('%s gives the same zone', async (_name, content) => {
  expect(await load(content)).toEqual({ zones: { East: [[RING]] }, notes: [] });
});

const withDbf = (edit) => {
  const dbf = Buffer.from(EAST_SHP['zones.dbf']);
  edit(dbf);
  return zipped({ ...EAST_SHP, 'zones.dbf': dbf });
};

/** A zip whose directory says that its one file is tiny. */
function understated() {
  const zip = zipped({ 'doc.kml': Buffer.alloc(MB) });
  zip.writeUInt32LE(10, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

function tooManyCells() {
  const files = shapefile(Array(1001).fill({ name: 'East', rings: [] }));
  const dbf = Buffer.concat([files['zones.dbf'], Buffer.alloc(32_000)]);
  dbf.writeUInt16LE(32 * 1001 + 1, 8);
  return zipped({ ...files, 'zones.dbf': dbf });
}

test.each([
  ['nothing in it', ' \n', /^it is empty$/],
  ['a table', 'name,lat,lng', /^this is a table.*GeoJSON or KML$/],
  ['JSON cut short', geoJson(zone('East', RING)).slice(0, -5), /not valid JSON/],
  ['other JSON', '{"zones":[]}', /not a GeoJSON FeatureCollection/],
  ['TopoJSON', '{"type":"Topology","objects":{}}', /^this is TopoJSON.*QGIS/],
  ['Esri JSON', '{"geometryType":"esriGeometryPolygon","features":[]}', /^this is Esri JSON/],
  ['a feature a line', `${JSON.stringify(zone('East', RING))}\n`.repeat(2), /GeoJSONSeq/],
  ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', /^this is a web page/],
  ['GML', '<?xml version="1.0"?><ogr:Zones xmlns:gml="http://www.opengis.net/gml"/>', /^this is GML/],
  ['GPX', '<?xml version="1.0"?><gpx/>', /^this is GPX/],
  ['a GeoPackage', 'SQLite format 3\0'.padEnd(200, '\0'), /^this is a GeoPackage/],
  ['a PDF', '%PDF-1.7\n', /^this is a \.pdf file/],
  ['another archive', gzipSync(kml(EAST)), /^this is a \.gz archive\. Unpack it/],
  ['UTF-16 with no mark', Buffer.from(geoJson(zone('East', RING)), 'utf16le'), /not UTF-8/],
  ['a .shp alone', EAST_SHP['zones.shp'], /one part of a Shapefile\. Zip it/],
  ['a zip of something else', zipped({ 'wards.tab': '', 'wards.map': '' }), /It holds wards\.tab, wards\.map\./],
  ['a zip cut short', zipped(EAST_SHP).subarray(0, -30), /zip is damaged or cut short/],
  [
    'a Shapefile with no table',
    zipped({ 'zones.shp': EAST_SHP['zones.shp'] }),
    /^zones\.shp: its \.dbf file.*is missing/,
  ],
  ['a .shp cut short', zipped({ ...EAST_SHP, 'zones.shp': EAST_SHP['zones.shp'].subarray(0, -8) }), /damaged or cut/],
  ['a table with rows that it lacks', withDbf((dbf) => dbf.writeUInt32LE(4e9, 4)), /damaged or cut/],
  ['KML cut short', kml(EAST).slice(0, -30), /not valid KML/],
  ['KML with a mistyped point', kml(EAST.replace('67.2,25', '67.2;25')), /^"67\.2;25" is not a point/],
  ['a bare geometry', JSON.stringify(zone('East', RING).geometry), /each zone must be a named feature/],
  ['nameless zones in metres', geoJson(zone(null, METRES)), /named feature.*WGS 84/],
  [
    'names in another field',
    geoJson(withFields({ No: 4, 'Zone Name': 'East' })),
    /"No" \(such as "4"\), "Zone Name" \(such as "East"\)$/,
  ],
])('a file with %s is refused with its cause', async (_name, content, cause) => {
  expect((await read(content)).cause).toMatch(cause);
});

test.each([
  ['KML of over 100,000 tags', () => kml('<a/>'.repeat(100_000)), /too large.*GeoJSON$/],
  ['a zip of over 20 MB', () => zipped({ 'a.kml': Buffer.alloc(20 * MB), 'b.kml': ' ' }), /limit of 20 MB/],
  ['a zip that understates its size', understated, /damaged.*too many bytes/],
  [
    'a zip of over 10,000 files',
    () => zipped(Object.fromEntries(Array.from({ length: 10_001 }, (_, index) => [index, '']))),
    /over 10,000 files/,
  ],
  ['a .shp of over 8 MB', () => zipped({ 'zones.shp': Buffer.alloc(8 * MB + 1) }), /limit of 8 MB/],
  ['over 50,000 shapes', () => zipped(shapefile(Array(50_001).fill({ name: 'A', rings: [] }))), /over 50,000 shapes/],
  ['a table of over 1,000,000 cells', tooManyCells, /over 1,000,000 cells/],
])('%s is past a limit', async (_name, make, cause) => {
  expect((await read(make())).cause).toMatch(cause);
});

test('a KMZ may unpack to 20 MB', async () => {
  expect((await load(zipped({ 'doc.kml': kml(EAST).padEnd(20 * MB) }))).zones).toEqual({ East: [[RING]] });
});

describe('a name', () => {
  test.each(['Zone Name', 'zonename', ' ZONE_NAME'])('is in the field that "%s" picks', async (field) => {
    expect((await load(geoJson(withFields({ name: 'Other', 'Zone Name': 13 })), field)).zones).toEqual({
      13: [[RING]],
    });
  });

  test('is in the very field that is asked for, where two are alike', async () => {
    expect((await load(geoJson(withFields({ name: 'kml_1', NAME: 'East' })), 'NAME')).zones).toEqual({
      East: [[RING]],
    });
  });

  test.each([
    ['2.0000000000000000', '2'],
    ['20.0', '20'],
    ['2.5000000000000000', '2.5'],
    ['1.20000000000e+001', '12'],
    ['1.10', '1.10'],
    ['007', '007'],
  ])('that is written %s is %s', async (written, name) => {
    expect(Object.keys((await load(geoJson(zone(written, RING)))).zones)).toEqual([name]);
    expect(zoneKey(written)).toBe(name);
  });

  test('is read in the encoding that its file declares, and is never saved garbled', async () => {
    const inLatin = shapefile([{ name: Buffer.from('São Luís', 'latin1'), rings: [RING] }]);
    const declared = kml(EAST.replace('East', 'São Luís')).replace('?>', ' encoding="ISO-8859-1"?>');
    for (const content of [zipped({ ...inLatin, 'zones.cpg': '1252' }), Buffer.from(declared, 'latin1')]) {
      expect((await load(content)).zones).toEqual({ 'São Luís': [[RING]] });
    }
    for (const content of [zipped(inLatin), geoJson(zone('???? ????', RING))]) {
      expect(await load(content)).toEqual({
        zones: {},
        notes: [expect.stringMatching(/skipped: its name is garbled/)],
      });
    }
  });

  test.each([
    ['Kondapur', 'The nearest in the file: Ward 104 Kondapur.'],
    ['Eats', 'The nearest in the file: East.'],
    ['Berlin', 'The file has: Ward 1, Ward 2, Ward 3, Ward 4, Ward 104 Kondapur and more.'],
    ['pump', 'The file has that name, but it is not a polygon.'],
  ])('that the file lacks, such as %s, is met with what it has', async (name, sentence) => {
    const names = ['Ward 1', 'Ward 2', 'Ward 3', 'Ward 4', 'Ward 104 Kondapur', 'East'];
    const file = await read(geoJson(...names.map((each) => zone(each, RING)), { ...zone('Pump'), geometry: POINT }));
    expect(file.whyNot(name)).toBe(sentence);
  });
});

test('a file may have no zones', async () => {
  expect((await read(geoJson())).whyNot('East')).toBe('The file has no zones.');
});

test('every part of a KML zone is kept, and neighbours of one name are merged', async () => {
  const parts = kml(`<name>East Town</name><MultiGeometry>${kmlPolygon(RING)}${kmlPolygon(NEXT_DOOR)}</MultiGeometry>`);
  for (const content of [parts, geoJson(zone('East Town', RING), zone('EAST\u00a0 town', NEXT_DOOR))]) {
    expect(await load(content)).toEqual({ zones: { 'East Town': [[RING], [NEXT_DOOR]] }, notes: [] });
  }
});

test('a Shapefile in metres is turned to degrees by its .prj, and is told of where there is none', async () => {
  // In Web Mercator, worked out from its two formulas.
  const metres = ([lng, lat]) =>
    [(lng * Math.PI) / 180, Math.asinh(Math.tan((lat * Math.PI) / 180))].map((part) => part * 6378137);
  const files = shapefile([{ name: 'East', rings: [RING.map(metres)] }]);
  const prj = `PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator_Auxiliary_Sphere"],PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",0.0],PARAMETER["Standard_Parallel_1",0.0],PARAMETER["Auxiliary_Sphere_Type",0.0],UNIT["Meter",1.0]]`;
  const nearly = RING.map((point) => point.map((degrees) => expect.closeTo(degrees, 6)));
  expect((await load(zipped({ ...files, 'zones.prj': prj }))).zones).toEqual({ East: [[nearly]] });
  expect((await load(zipped(files))).notes).toEqual([expect.stringMatching(/"East" was skipped.*WGS 84/)]);
});

test('a Shapefile on a local datum loads with a warning', async () => {
  const prj = `GEOGCS["GCS_Kalianpur_1962",DATUM["D_Kalianpur_1962",SPHEROID["Everest_1962",6377301.243,300.8017255]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]`;
  expect(await load(zipped({ ...EAST_SHP, 'zones.prj': prj }))).toEqual({
    zones: { East: expect.any(Array) },
    notes: [expect.stringContaining('Its datum is D_Kalianpur_1962')],
  });
});

describe('whatever is in no zone is named', () => {
  test('in GeoJSON', async () => {
    const far = box(67, 25.3, 67.2, 25.4);
    const abroad = Array.from({ length: 12 }, (_, index) => zone(`Berlin ${index}`, box(13, 52, 14, 53)));
    const others = [zone('', RING), zone(null, RING), { ...zone('Pump'), geometry: POINT }, { geometry: null }];
    expect(
      await load(geoJson(zone('East', RING), zone('East', far), ...others, zone('Bad', [['x']]), ...abroad)),
    ).toEqual({
      zones: { East: [[RING], [far]] },
      notes: [
        '2 features named "East" lie far apart, and were merged into one zone.',
        '2 polygons have no name, and were left out: feature 3, feature 4.',
        '1 feature is a point or a line, and was left out: "Pump".',
        '1 feature has no outline, and was left out: feature 6.',
        expect.stringContaining('"Bad" was skipped: it is not a polygon'),
        ...abroad.map(({ properties }) => expect.stringMatching(`"${properties.name}" was skipped: .* outside`)),
      ],
    });
  });

  test("in a KMZ, where a picture's frame is no zone", async () => {
    const frame = '<LatLonBox><north>25</north><south>24.8</south><east>67.2</east><west>67</west></LatLonBox>';
    const doc = `<kml><GroundOverlay><name>Scan</name>${frame}</GroundOverlay></kml>`;
    expect(await load(zipped({ 'doc.kml': doc, 'files/east.kml': kml(EAST), 'more.kmz': '' }))).toEqual({
      zones: { East: [[RING]] },
      notes: [
        'The zip has 2 layers, which were read as one: doc.kml, files/east.kml.',
        'Only .shp, .kml and .geojson files in a zip are read, so not: more.kmz.',
        '1 feature has no outline, and was left out: "Scan".',
      ],
    });
  });

  test('in a Shapefile', async () => {
    const clockwise = RING.toReversed();
    const hole = box(67.05, 24.85, 67.1, 24.9);
    const shapes = [
      { name: 'Old', rings: [RING], isDeleted: true },
      { name: 'Empty', rings: [] },
      { name: 'East', rings: [clockwise, hole, NEXT_DOOR] },
    ];
    expect(await load(zipped(shapefile(shapes)))).toEqual({
      zones: { East: [[clockwise, hole]] },
      notes: [
        'Shape 1 is marked as deleted, and was left out.',
        'Shape 3 has a hole that lies outside its outline, which was left out.',
        '1 feature has no outline, and was left out: "Empty".',
      ],
    });
  });
});
