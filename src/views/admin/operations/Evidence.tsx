// All that bears on whether a trip was made.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { Flag } from '../../../../domain/schemas/flags';
import type { Evidence, TripRecord } from '../../../../domain/schemas/report';
import { MINUTE } from '../../../../domain/time';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact, Stack, Wrap } from '../../../components/layout/containers';
import { RevealContext } from '../../../components/layout/ScrollStop';
import { ComplaintThread } from '../../../components/records/ComplaintThread';
import { Heading, Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useComplaint } from '../../../store/queries/complaints';
import { formatMoment } from '../../../utils/format/dates';
import { consumerOf, describeProof } from '../../../utils/format/rulings';
import type { KnownRequest } from '../../../utils/format/timeline';
import { admin } from '../../../utils/strings/admin';
import { reports } from '../../../utils/strings/reports';
import { rulingsText as text } from '../../../utils/strings/rulings';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { RequestHeader } from '../../shared/requests/requestCards';
import { FlagRow } from './FlagSummary';

export function ProofChip({ trip }: { trip: TripRecord }) {
  return <Chip label={describeProof(useStrings(), trip)} tone={trip.proven ? 'good' : 'waiting'} />;
}

function TripCard({ title, trip, km }: { title: string; trip: TripRecord; km: number }) {
  const strings = useStrings();
  const { demo } = useCity();
  const words = text.trip;
  const { leftAt, endedAt, endedBy, nearestMetres } = trip;
  const facts = {
    [text.columns.consumer]: consumerOf(trip),
    [text.columns.driver]: trip.driverName,
    [words.tanker]: trip.plateNo,
    [words.dispatchedBy]: trip.dispatchedBy,
    [words.left]: formatMoment(strings, leftAt),
    [words.ended]: endedAt && formatMoment(strings, endedAt),
    [words.endedBy]: endedBy === 'driver' || endedBy === 'consumer' ? words.enders[endedBy] : endedBy,
    [words.took]: endedAt && words.tookFor(Math.floor((Date.parse(endedAt) - Date.parse(leftAt)) / MINUTE), km),
    [demo ? words.nearestInDemo : words.nearest]: nearestMetres === null ? null : words.metres(nearestMetres),
  };
  return (
    <Card>
      <Wrap spread>
        <Heading>{title}</Heading>
        <ProofChip trip={trip} />
      </Wrap>
      {Object.entries(facts).map(([name, value]) => (value ? <Fact key={name} name={name} value={value} /> : null))}
    </Card>
  );
}

function TheComplaint({ id }: { id: string }) {
  const loaded = useComplaint(id);
  if (!loaded.data) return <LoadingOrError on={loaded} />;
  return (
    <Stack gap={8}>
      <Heading>{text.complaint(loaded.data.complaintNo)}</Heading>
      {/* A thread would scroll the page to its newest entry, past the rest of the evidence. */}
      <RevealContext value={undefined}>
        <ComplaintThread complaint={loaded.data} reader="staff" />
      </RevealContext>
    </Stack>
  );
}

interface EarlierProps {
  whose: string;
  disputes: Evidence['driver'];
  /** The other side of each. */
  otherParty(trip: TripRecord): string;
}

function EarlierDisputes({ whose, disputes: { count, newest }, otherParty }: EarlierProps) {
  const strings = useStrings();
  const navigation = useNavigation();
  return (
    <>
      <Text>{text.earlier.of(whose, count, newest.length)}</Text>
      {newest.map((trip) => (
        <Row key={trip.id} onPress={() => navigation.dispatch(StackActions.push('Rule', { id: trip.requestId }))}>
          <Text variant="label">
            {strings.dotted([trip.requestNo, trip.ruling ? strings.rulings[trip.ruling] : text.earlier.unruled])}
          </Text>
          <Text variant="small" color="muted">
            {strings.dotted([formatMoment(strings, trip.leftAt), otherParty(trip), describeProof(strings, trip)])}
          </Text>
        </Row>
      ))}
    </>
  );
}

export interface EvidenceProps {
  request: KnownRequest;
  evidence: Evidence;
  flags: Flag[];
}

export function EvidenceView({ request, evidence, flags }: EvidenceProps) {
  const navigation = useNavigation();
  const trips = [...evidence.trips].reverse();
  const [last] = trips;
  return (
    <>
      <RequestHeader request={request} />
      {trips.map((trip) => (
        <TripCard
          key={trip.id}
          title={trip === last ? text.trip.title : text.trip.earlier}
          trip={trip}
          km={request.distanceKm}
        />
      ))}
      <Button
        kind="secondary"
        label={admin.view(request.requestNo)}
        onPress={() => navigation.dispatch(StackActions.push('Request', { id: request.id }))}
      />
      <Stack gap={8}>
        <Heading>{flags.length > 0 ? text.flags : text.noFlags}</Heading>
        {flags.map((flag) => (
          <FlagRow key={flag.id} flag={flag} />
        ))}
      </Stack>
      {request.complaintId && <TheComplaint id={request.complaintId} />}
      {last && (
        <Stack gap={8}>
          <Heading>{text.earlier.title}</Heading>
          <EarlierDisputes
            whose={text.earlier.driver(last.driverName)}
            disputes={evidence.driver}
            otherParty={consumerOf}
          />
          <EarlierDisputes
            whose={text.earlier.consumer(consumerOf(last))}
            disputes={evidence.consumer}
            otherParty={({ driverName }) => driverName ?? reports.unnamed}
          />
        </Stack>
      )}
    </>
  );
}
