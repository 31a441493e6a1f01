import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Row } from '../../../components/controls/Row';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { RequestChips } from '../../../components/records/statusChips';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useListedRequests } from '../../../store/queries/requests';
import { nameOf } from '../../../utils/format/consumers';
import { formatMoment, formatVisit } from '../../../utils/format/dates';
import { usePrice } from './usePrice';
import { useSize } from './useSize';

export const RequestSummary = memo(function RequestSummary({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const sizeOf = useSize();
  const priceOf = usePrice();
  return (
    <>
      <Wrap spread>
        <Text variant="strong">{request.requestNo}</Text>
        <RequestChips request={request} />
      </Wrap>
      <Wrap spread>
        <Text>{sizeOf(request.tankerSize)}</Text>
        <Text variant="strong">{priceOf(request.totalCharge)}</Text>
      </Wrap>
      <Text variant="small">{formatVisit(strings, request, useCity().today)}</Text>
      {request.ruling && <Text variant="label">{strings.rulings[request.ruling]}</Text>}
      {request.consumer && <Text variant="small">{nameOf(strings, request.consumer)}</Text>}
      {request.consumer && request.status === 'dispatched' && request.dispatchedAt && (
        <Text variant="label">
          {[request.plateNo, request.driverName, formatMoment(strings, request.dispatchedAt)].join(' · ')}
        </Text>
      )}
      {request.addressSnapshot !== '' && (
        <Text variant="small" color="muted">
          {request.addressSnapshot}
        </Text>
      )}
    </>
  );
});

export function RequestListItem({ request }: { request: TankerRequest }) {
  const navigation = useNavigation();
  return (
    <Row onPress={() => navigation.navigate('Request', { id: request.id })}>
      <RequestSummary request={request} />
    </Row>
  );
}

export const RequestRow = memo(function RequestRow({ id }: { id: string }) {
  const [request] = useListedRequests([id]);
  return request && <RequestListItem request={request} />;
});
