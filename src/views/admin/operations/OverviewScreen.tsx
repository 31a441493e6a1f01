import { StyleSheet, View } from 'react-native';
import type { HydrantLoad } from '../../../../domain/schemas/admin';
import { FigureLink } from '../../../components/controls/FigureLink';
import { Gauge } from '../../../components/graphics/Gauge';
import { Stack, Wrap } from '../../../components/layout/containers';
import { useIsWide } from '../../../components/layout/SplitView';
import { Table, type Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';
import { useOverview } from '../../../store/queries/admin/hydrants';
import { useCity } from '../../../store/queries/city';
import { formatHours, periodsUpTo } from '../../../utils/format/reports';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import { LoadingPage, Page } from '../../shared/page/Page';
import { HydrantState, NoHydrants } from '../hydrants/HydrantsScreens';
import { StillToSetUp } from '../hydrants/StillToSetUp';
import { Fortnight, useFortnight } from './Fortnight';
import { NeedsToday } from './NeedsToday';

function useLoadColumns(hydrants: HydrantLoad[]): Column<HydrantLoad>[] {
  const text = admin.overview;
  const open = useOpen();
  const { today } = useCity();
  const link = (label: string, onPress: () => void) => <FigureLink value={label} onPress={onPress} />;
  const trouble = (count: number, words: (count: number) => string, onPress: () => void) => (
    <FigureLink value={words(count)} isBad={count > 0} onPress={count > 0 ? onPress : undefined} />
  );
  const hasWaitlist = hydrants.some(({ waiting }) => waiting > 0);
  const waitlist: Column<HydrantLoad> = {
    title: admin.waitlist.title,
    width: 140,
    cell: ({ id, waiting, longestWaitHours }) => (
      <Stack gap={0}>
        {trouble(waiting, admin.waitlist.waiting, () => open('Hydrant', { id }))}
        {longestWaitHours !== null && (
          <Text variant="small">{admin.waitlist.longest(formatHours(longestWaitHours))}</Text>
        )}
      </Stack>
    ),
  };
  return [
    { title: admin.hydrant, width: 110, cell: ({ id, name }) => link(name, () => open('Hydrant', { id })) },
    { title: admin.status, width: 130, cell: (load) => <HydrantState {...load} /> },
    {
      title: text.today,
      width: 170,
      cell: ({ id, bookedToday, dailyCapacity }) => (
        <Gauge
          share={bookedToday / dailyCapacity || 0}
          label={text.load(bookedToday, dailyCapacity)}
          onPress={() => open('AllRequests', { hydrantId: id, tab: 'all', from: today, to: today })}
        />
      ),
    },
    {
      title: text.requests,
      width: 150,
      cell: ({ id, name, openRequests, lateRequests }) => (
        <Wrap>
          {link(text.openRequests(openRequests), () => open('AllRequests', { hydrantId: id }))}
          {trouble(lateRequests, text.late, () => open('Figure', { figure: 'late', hydrantId: id, name }))}
        </Wrap>
      ),
    },
    ...(hasWaitlist ? [waitlist] : []),
    {
      title: text.complaints,
      width: 190,
      cell: ({ id, openComplaints, reopenedComplaints }) => {
        const show = () => open('AllComplaints', { hydrantId: id });
        return (
          <Wrap>
            {link(text.openComplaints(openComplaints), show)}
            {trouble(reopenedComplaints, text.reopened, show)}
          </Wrap>
        );
      },
    },
    {
      title: text.lastWeek,
      width: 110,
      isOptional: hasWaitlist,
      cell: ({ id, name, disputes }) =>
        trouble(disputes, text.disputes, () =>
          open('Figure', { figure: 'disputed', hydrantId: id, name, ...periodsUpTo(today).week }),
        ),
    },
  ];
}

export function OverviewScreen() {
  const list = useOverview();
  const hydrants = list.data;
  const columns = useLoadColumns(hydrants ?? []);
  const days = useFortnight();
  const isWide = useIsWide();
  if (!hydrants) return <LoadingPage on={list} />;

  const charts = days && <Fortnight days={days} />;
  const header = (
    <>
      {hydrants.length > 0 && (
        <View style={styles.top}>
          <View style={styles.needs}>
            <NeedsToday hydrants={hydrants} />
          </View>
          {isWide && charts && <View style={styles.charts}>{charts}</View>}
        </View>
      )}
      <StillToSetUp hydrants={hydrants} />
    </>
  );
  return (
    <Page shows={list} isList>
      {/* On a phone the charts come last, so that a hydrant in trouble is found sooner. */}
      <Table
        items={hydrants}
        columns={columns}
        header={header}
        footer={isWide ? undefined : charts}
        empty={<NoHydrants />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gutter, paddingVertical: metrics.gap },
  needs: { flexGrow: 1, flexBasis: 300 },
  charts: { flexGrow: 3, flexBasis: 580 },
});
