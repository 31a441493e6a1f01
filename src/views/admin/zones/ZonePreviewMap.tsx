import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PreviewedZone } from '../../../../domain/schemas/zones';
import { Stack, Wrap } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import { mapColors } from '../../../components/map/types';
import { Text } from '../../../components/theme/Text';
import { useZones } from '../../../store/queries/admin/zones';
import { boundsOf, cornersOf, fromCoordinates } from '../../../utils/geo/outline';
import { zonesText as text } from '../../../utils/strings/zones';
import { useCityLayers } from '../shared/useCityLayers';

type Kind = keyof typeof text.legend;

/** The outlines that a file would add and replace, over the zones that stay. */
export function ZonePreviewMap({ zones }: { zones: PreviewedZone[] }) {
  const { city, marks } = useCityLayers();
  const stored = useZones().data;
  const { areas, overlays, names, frame } = useMemo(() => {
    const replacedIds = new Set(zones.map(({ replacesId }) => replacesId));
    const storedOutlines = (isReplaced: boolean) =>
      (stored ?? [])
        .filter(({ id }) => replacedIds.has(id) === isReplaced)
        .map(({ shape }) => fromCoordinates(shape.coordinates));
    const incoming = zones.filter(({ outcome }) => outcome === 'added' || outcome === 'changed');
    const drawn = [
      ...storedOutlines(true).map((outline) => ({ outline, kind: 'replaced' as Kind })),
      ...incoming.map(({ outline, outcome }) => ({ outline, kind: outcome as Kind })),
    ];
    return {
      areas: storedOutlines(false),
      overlays: drawn.map(({ outline, kind }) => ({ outline, kind, color: mapColors[kind] })),
      names: incoming.map(({ name, outline }) => ({ name, outlines: outline.flat() })),
      frame: boundsOf(drawn.flatMap(({ outline }) => cornersOf(outline))),
    };
  }, [zones, stored]);
  const kinds = new Set([...overlays.map(({ kind }) => kind), ...(areas.length > 0 ? ['area' as const] : [])]);

  return (
    <Stack gap={6}>
      <Wrap>
        {[...kinds].map((kind) => (
          <View key={kind} style={styles.key}>
            <View style={[styles.swatch, { borderColor: mapColors[kind] }]} />
            <Text variant="small">{text.legend[kind]}</Text>
          </View>
        ))}
      </Wrap>
      <PinMap isTall city={{ ...city, zones: names }} {...{ marks, areas, overlays, frame }} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 16, height: 16, borderWidth: 3, backgroundColor: 'white' },
});
