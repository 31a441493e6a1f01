import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { column, metrics } from '../../../components/theme/theme';
import { useRequests } from '../../../store/queries/requests';
import { formatSpan } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../shared/page/ListPage';
import { RequestRow } from '../../shared/requests/RequestRow';

export const figureOptions = ({ route }: Pick<ScreenProps<'Figure'>, 'route'>) => ({
  title: reports.lists[route.params.figure],
});

/** The requests that a figure of a report, or of the overview, counts. */
export function FigureScreen({ route: { params } }: ScreenProps<'Figure'>) {
  const strings = useStrings();
  const { figure, name, ...among } = params;
  const { from, to } = among;
  const list = useRequests(
    figure === 'late' ? { ...among, late: true, order: 'due' } : { ...among, figure, order: 'newest' },
  );
  // The dates may be from the address bar, and are sound once the service has taken them.
  const caption = [name, list.data && from && to && formatSpan(strings, { from, to })].filter(Boolean).join(' · ');
  return (
    <ListPage
      list={list}
      top={
        <Text variant="label" style={styles.caption}>
          {caption}
        </Text>
      }
      row={(id) => <RequestRow id={id} />}
      empty={<EmptyState picture="list" title={reports.noRequests} />}
    />
  );
}

const styles = StyleSheet.create({
  caption: { ...column, flexShrink: 0, paddingHorizontal: metrics.gutter, paddingTop: metrics.gap, paddingBottom: 4 },
});
