import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StatusChip, UnreachedChip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useMoney } from '../../store/city';
import { useListedRequests } from '../../store/requests';
import { formatVisit } from '../../utils/dates';
import { useSize } from './useSize';

export const RequestRow = memo(function RequestRow({ id }: { id: string }) {
  const strings = useStrings();
  const sizeOf = useSize();
  const navigation = useNavigation();
  const money = useMoney();
  const [request] = useListedRequests([id]);
  if (!request) return null;
  return (
    <Row onPress={() => navigation.navigate('Request', { id })}>
      <Wrap spread>
        <Text variant="strong">{request.requestNo}</Text>
        <Wrap>
          {request.unreached && <UnreachedChip />}
          <StatusChip status={request.status} />
        </Wrap>
      </Wrap>
      <Wrap spread>
        <Text>{sizeOf(request.tankerSize)}</Text>
        <Text variant="strong">{money(request.totalCharge)}</Text>
      </Wrap>
      <Text variant="small">{formatVisit(strings, request)}</Text>
      {request.consumer && <Text variant="small">{request.consumer.name}</Text>}
      <Text variant="small" color="muted">
        {request.addressSnapshot}
      </Text>
    </Row>
  );
});
