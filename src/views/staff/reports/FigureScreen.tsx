import type { TripQuery } from '../../../../domain/schemas/report';
import { useMoney } from '../../../store/queries/city';
import { useTripsInFigure } from '../../../store/queries/reports';
import { useRequests } from '../../../store/queries/requests';
import { sumOf } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { RequestRow } from '../../shared/requests/RequestRow';
import { useSize } from '../../shared/requests/useSize';
import { RowsBehind } from './RowsBehind';
import { TripRow } from './TripRow';

type TripFigure = TripQuery['figure'];
type Among = Omit<StackParams['Figure'], 'figure'>;

export const figureOptions = ({ route }: Pick<ScreenProps<'Figure'>, 'route'>) => ({
  title: reports.lists[route.params.figure],
});

function Requests({ figure, among }: { figure: 'late' | 'booked' | 'rejected'; among: Among }) {
  const { name, from, to, hydrantId } = among;
  const list = useRequests(
    figure === 'late' ? { hydrantId, late: true, order: 'due' } : { from, to, hydrantId, figure, order: 'newest' },
  );
  return <RowsBehind list={list} name={name} from={from} to={to} noun="request" row={(id) => <RequestRow id={id} />} />;
}

function Trips({ figure, among: { name, ...among } }: { figure: TripFigure; among: Among }) {
  const money = useMoney();
  const formats: Partial<Record<TripFigure, (amount: number) => string>> = {
    volume: useSize(),
    cashDue: money,
    adjusted: money,
    inDispute: money,
  };
  const format = formats[figure];
  const list = useTripsInFigure({ ...among, figure });
  return (
    <RowsBehind
      list={list}
      name={name}
      from={among.from}
      to={among.to}
      noun={figure === 'samePin' ? 'consumer' : 'trip'}
      sum={format?.(sumOf(list.data?.map(({ amount }) => amount) ?? []))}
      row={(trip) => <TripRow trip={trip} amount={format?.(trip.amount)} />}
    />
  );
}

/** The trips or requests that a figure of a report, or of the overview, counts. */
export function FigureScreen({ route: { params } }: ScreenProps<'Figure'>) {
  const { figure, ...among } = params;
  return figure === 'late' || figure === 'booked' || figure === 'rejected' ? (
    <Requests figure={figure} among={among} />
  ) : (
    <Trips figure={figure} among={among} />
  );
}
