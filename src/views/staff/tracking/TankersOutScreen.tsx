import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Point } from '../../../../domain/schemas/common';
import { SECOND } from '../../../../domain/time';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { useIsWide } from '../../../components/layout/SplitView';
import { PinMap } from '../../../components/map/PinMap';
import { Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';
import { useNow } from '../../../store/device/clock';
import { useMapCity } from '../../../store/queries/places';
import { useTankersOut } from '../../../store/queries/positions';
import { describeTankers, type DescribedTanker } from '../../../utils/format/tankersOut';
import { trackingText as text } from '../../../utils/strings/tracking';
import { PanelsContext, useOpen } from '../../navigation/panels';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { Page } from '../../shared/page/Page';

const KM_A_DEGREE = 111;
const LEAST_ROOM_KM = 2;
const MOST_ROOM_KM = 10;

/** Leaves each tanker room to drive to its pin and stay in view. */
const withRoom = (tankers: DescribedTanker[]): Point[] =>
  tankers.flatMap(({ position }) => {
    if (!position) return [];
    const room = Math.min(Math.max(position.km, LEAST_ROOM_KM), MOST_ROOM_KM) / KM_A_DEGREE;
    return [-room, room].map((by) => ({ lat: position.lat + by, lng: position.lng + by }));
  });

function TankerRow({ tanker, onPress }: { tanker: DescribedTanker; onPress(): void }) {
  const { title, requestNo, driverName, whereabouts, position, isSilent } = tanker;
  return (
    <Row onPress={onPress}>
      <Wrap spread>
        <Text variant="strong">{title}</Text>
        {isSilent && <Chip label={text.silent} tone="waiting" />}
        {!position && <Chip label={text.noPosition} tone="neutral" />}
      </Wrap>
      <Text variant="small">{whereabouts}</Text>
      <Text variant="small" color="muted">
        {[requestNo, driverName].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

function MapAndList({ tankers, onOpen }: { tankers: DescribedTanker[]; onOpen(requestId: string): void }) {
  const city = useMapCity();
  const isWide = useIsWide();
  const marks = useMemo(
    () =>
      tankers.flatMap(({ requestId: id, position: at, title, whereabouts, isSilent }) => {
        const caption = isSilent ? `${title} · ${text.silent}` : title;
        return at ? { id, at, isSilent, caption, label: `${caption}, ${whereabouts}` } : [];
      }),
    [tankers],
  );
  // The map moves for the first fix and when it is asked to, and never under the hand of whoever is using it.
  const [fit, setFit] = useState<Point[]>();
  if (!fit && marks.length > 0) setFit(withRoom(tankers));
  const silent = marks.filter(({ isSilent }) => isSilent).length;

  return (
    <>
      <View style={styles.summary}>
        <Text variant="label">{text.count(tankers.length, silent, tankers.length - marks.length)}</Text>
        <Wrap>
          {city.demo && <Chip label={text.simulated} tone="neutral" />}
          {marks.length > 0 && <Button kind="plain" label={text.showAll} onPress={() => setFit(withRoom(tankers))} />}
        </Wrap>
      </View>
      <View style={[styles.both, isWide && styles.sideBySide]}>
        {marks.length > 0 && <PinMap fills city={city} fit={fit} tankers={marks} onTankerPress={onOpen} />}
        <FlatList
          style={isWide && marks.length > 0 ? styles.side : styles.rest}
          contentContainerStyle={styles.rows}
          data={tankers}
          keyExtractor={({ requestId }) => requestId}
          renderItem={({ item }) => <TankerRow tanker={item} onPress={() => onOpen(item.requestId)} />}
        />
      </View>
    </>
  );
}

/** The tankers that are out. An admin's requests open beside it, and a clerk's over it. */
export function TankersOutScreen({ hydrantId, tools }: { hydrantId?: string; tools?: ReactNode }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const openBeside = useOpen();
  const isSection = useContext(PanelsContext).sections.includes(useRoute().name);
  const staysInView = useIsWide() && isSection;
  const out = useTankersOut(hydrantId, useIsFocused() || staysInView);
  const sinceRead = Math.max(0, useNow(10 * SECOND) - out.dataUpdatedAt);
  const tankers = useMemo(
    () => out.data && describeTankers(strings, out.data, sinceRead),
    [strings, out.data, sinceRead],
  );
  const open = (id: string) => (isSection ? openBeside('Request', { id }) : navigation.navigate('Request', { id }));

  return (
    <Page isList shows={out} top={tools && <View style={styles.tools}>{tools}</View>}>
      {!tankers ? (
        <LoadingOrError on={out} />
      ) : tankers.length === 0 ? (
        <EmptyState picture="truck" title={text.none} body={text.noneBody} />
      ) : (
        <MapAndList key={hydrantId} tankers={tankers} onOpen={open} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', paddingHorizontal: metrics.gutter, paddingTop: 8 },
  summary: {
    minHeight: metrics.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: metrics.gutter,
  },
  both: { flex: 1, gap: metrics.gap, paddingHorizontal: metrics.gutter },
  sideBySide: { flexDirection: 'row', paddingBottom: metrics.gutter },
  side: { flexGrow: 0, width: 280 },
  rest: { flex: 1 },
  rows: { gap: 8, paddingBottom: 2 * metrics.gutter },
});
