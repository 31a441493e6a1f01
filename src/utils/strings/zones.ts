import { limits } from '../../../domain/limits';
import { count } from './staff';

export const zonesText = {
  title: 'Zones',
  one: 'Zone',
  draw: 'Draw a zone',
  import: 'Import zones',
  servedBy: 'Served by',
  unused: 'No hydrant',
  none: 'No zones yet',
  noneBody: 'Draw one, or import a GeoJSON or KML file.',
  tryPin: 'Tap the map to try a pin, and see its hydrant and price.',
  inZones: (names: string[]) => (names.length > 0 ? `In ${names.join(', ')}` : 'In no zone'),
  servedFrom: (hydrant: string, km: number, isEstimate: boolean) =>
    `Served by ${hydrant}, ${isEstimate ? 'about ' : ''}${km} km away`,
  tooFar: 'too far',
  remove: 'Delete zone',
  removeTitle: 'Delete this zone?',
  drawHint: 'Tap the corners in order, going round the zone. Drag one to move it.',
  editHint: 'Drag a corner to move it, tap one to select it, or tap the map to add one to the nearest side.',
  zoomIn: 'Zoom in to see the corners.',
  corners: (number: number) => count(number, 'corner'),
  corner: (number: number) => `Corner ${number}`,
  undo: 'Undo',
  removeCorner: 'Remove corner',
  tooFew: 'A zone needs at least three corners.',
  choose: 'Choose a file',
  importBody: `A GeoJSON or KML file of up to ${limits.zoneFileBytes / 2 ** 20} MB. A zone with the name of one that you have replaces its outline.`,
  tooLarge: `That file is larger than ${limits.zoneFileBytes / 2 ** 20} MB.`,
  browserOnly: 'Files are imported in a browser. Open this app there, or draw the zone here.',
  nameField: 'Field that names a zone (optional)',
  nameFieldHint: 'Leave it empty where that field is called name.',
  importFile: 'Import',
  imported: (added: number, changed: number, unchanged: number) =>
    `${added} added, ${changed} changed, ${unchanged} unchanged.`,
};
