import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { TankerRequest } from '../../../domain/schemas/request';
import { StatusChip, UnreachedChip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useCity, useMoney } from '../../store/city';
import { useListedRequests } from '../../store/requests';
import { nameOf } from '../../utils/consumers';
import { formatVisit } from '../../utils/dates';
import { useSize } from './useSize';

export function RequestSlip({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const sizeOf = useSize();
  const navigation = useNavigation();
  const money = useMoney();
  return (
    <Row onPress={() => navigation.navigate('Request', { id: request.id })}>
      <Wrap spread>
        <Text variant="strong">{request.requestNo}</Text>
        <Wrap>
          {request.unreached && <UnreachedChip />}
          <StatusChip status={request.status} closeReason={request.closeReason} />
        </Wrap>
      </Wrap>
      <Wrap spread>
        <Text>{sizeOf(request.tankerSize)}</Text>
        <Text variant="strong">{money(request.totalCharge)}</Text>
      </Wrap>
      <Text variant="small">{formatVisit(strings, request, useCity().today)}</Text>
      {request.consumer && <Text variant="small">{nameOf(strings, request.consumer)}</Text>}
      {request.addressSnapshot !== '' && (
        <Text variant="small" color="muted">
          {request.addressSnapshot}
        </Text>
      )}
    </Row>
  );
}

export const RequestRow = memo(function RequestRow({ id }: { id: string }) {
  const [request] = useListedRequests([id]);
  return request && <RequestSlip request={request} />;
});
