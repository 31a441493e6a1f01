// The package has no types of its own.
declare module 'shpjs' {
  import type { FeatureCollection, Geometry } from 'geojson';
  export default function read(
    parts: { shp: Buffer } & Partial<Record<'dbf' | 'prj' | 'cpg', Buffer>>,
  ): Promise<FeatureCollection<Geometry | null>>;
}
