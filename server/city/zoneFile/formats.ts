// Tells a zone file's format by its content, whatever the file is called, and hands it to that format's reader.
import { decodeBuffer } from 'encoding-sniffer';
import { fileTypeFromBuffer } from 'file-type';
import { cleanLine } from '../../../domain/fields';
import { causeOfFault, ZoneFault } from '../zoneShape';
import { howToSave, otherFormat } from './faults';
import { geoJsonFeatures, type Feature } from './geoJson';
import { inMegabytes, zoneFileLimits } from './limits';
import { unzip } from './zip';

export interface FileFeatures {
  features: Feature[];
  /** Sentences on how they were read. */
  notes: string[];
}

const LAYER = /\.(shp|kml|geojson)$/i;
const LAYER_OR_PART = /\.(shp|dbf|prj|cpg|kml|geojson)$/i;
const OTHER_LAYER = /\.(kmz|zip|json|gpkg|gml|tab|mif|dxf|dwg)$/i;
const MOST_FILES_NAMED = 10;
/** Enough for a byte-order mark or an XML declaration, and short of any web page in a feature's description. */
const ENCODING_BYTES = 64;

const listed = (names: string[]): string =>
  names.slice(0, MOST_FILES_NAMED).join(', ') + (names.length > MOST_FILES_NAMED ? ' and more' : '');

const textOf = (bytes: Buffer): string => decodeBuffer(bytes, { defaultEncoding: 'utf-8', maxBytes: ENCODING_BYTES });

function otherXml(text: string): ZoneFault {
  const root = /<([\w.:-]+)/.exec(text)?.[1]?.slice(0, 40) ?? '';
  if (/^html$/i.test(root)) return new ZoneFault('this is a web page, not KML. Download the zone file itself');
  if (text.includes('opengis.net/gml')) return otherFormat('GML');
  return otherFormat({ gpx: 'GPX', osm: 'OpenStreetMap XML' }[root] ?? `XML that starts with <${root}>, not KML`);
}

async function fromText(saved: string): Promise<FileFeatures> {
  // This drops a byte-order mark too.
  const text = saved.trim();
  if (!text) throw new ZoneFault('it is empty');
  if (text.startsWith('PK\x03\x04')) throw new ZoneFault('this is a KMZ or another zip file. Send its bytes, not text');
  if (text.slice(0, 100).includes('\0')) {
    throw new ZoneFault(`this is not UTF-8 text, and its format is not known. ${howToSave}`);
  }
  if (/^[{[]/.test(text)) return { features: geoJsonFeatures(text), notes: [] };
  const start = cleanLine(text.slice(0, 20));
  if (!text.startsWith('<')) throw otherFormat(`a table or other plain text, which starts with "${start}"`);
  if (!/<([\w.-]{1,40}:)?(kml|Placemark)[\s>]/.test(text)) throw otherXml(text);
  const { kmlFeatures } = await import('./kml');
  return { features: kmlFeatures(text), notes: [] };
}

async function fromLayer(name: string, files: Map<string, Buffer>): Promise<FileFeatures> {
  const bytes = files.get(name) as Buffer;
  if (!/\.shp$/i.test(name)) return fromText(textOf(bytes));
  const stem = name.slice(0, -'shp'.length).toLowerCase();
  const part = (extension: string) => [...files].find(([other]) => other.toLowerCase() === stem + extension)?.[1];
  const { shapefileFeatures } = await import('./shapefile');
  return shapefileFeatures(bytes, part);
}

async function fromZip(bytes: Buffer): Promise<FileFeatures> {
  const { names, files } = await unzip(bytes, LAYER_OR_PART);
  const layers = [...files.keys()].filter((name) => LAYER.test(name));
  if (layers.length === 0) {
    const contents = names.length > 0 ? listed(names) : 'nothing';
    throw otherFormat(`a zip with no .shp, .kml or .geojson file in it. It holds ${contents}`);
  }
  const shpBytes = [...files].reduce((sum, [name, { length }]) => sum + (/\.shp$/i.test(name) ? length : 0), 0);
  if (shpBytes > zoneFileLimits.shpBytes) {
    throw new ZoneFault(`its .shp is over the limit of ${inMegabytes(zoneFileLimits.shpBytes)}. Simplify the outlines`);
  }

  const read: FileFeatures[] = [];
  for (const name of layers) {
    const inLayer = (error: unknown) => Promise.reject(new ZoneFault(`${name}: ${causeOfFault(error)}`));
    read.push(await fromLayer(name, files).catch(inLayer));
  }
  const notes = read.flatMap((layer) => layer.notes);
  const unread = names.filter((name) => OTHER_LAYER.test(name));
  if (layers.length > 1) notes.push(`The zip has ${layers.length} layers, which were read as one: ${listed(layers)}.`);
  if (unread.length > 0) notes.push(`Only .shp, .kml and .geojson files in a zip are read, so not: ${listed(unread)}.`);
  return { features: read.flatMap((layer) => layer.features), notes };
}

/** The features of a GeoJSON, KML, KMZ or zipped Shapefile. */
export async function featuresOf(content: Buffer | string): Promise<FileFeatures> {
  if (typeof content === 'string') return fromText(content);
  // It throws on some files that are cut short, whose own readers say so better.
  const { ext, mime } = (await fileTypeFromBuffer(content).catch(() => undefined)) ?? {};
  const isZip = ext ? ext === 'zip' : content.toString('latin1', 0, 2) === 'PK';
  if (isZip) return fromZip(content);
  // UTF-16's byte-order mark is also how a frame of MPEG sound begins.
  if (!ext || ext === 'xml' || mime === 'audio/mpeg') return fromText(textOf(content));
  if (ext === 'shp') throw new ZoneFault('this is one part of a Shapefile. Zip it with its .dbf and .prj files');
  if (['rar', '7z', 'gz', 'tar.gz', 'tar', 'bz2', 'xz'].includes(ext)) {
    throw new ZoneFault(`this is a .${ext} archive. Unpack it, and use what is inside, or zip that`);
  }
  const names: Record<string, string> = {
    sqlite: 'a GeoPackage or another SQLite database',
    cfb: 'an old Office file, such as .xls',
  };
  throw otherFormat(names[ext] ?? `a .${ext} file`);
}
