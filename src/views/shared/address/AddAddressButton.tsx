import { limits } from '../../../../domain/limits';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { OnlineButton } from '../page/OnlineButton';

/** Blocked, with the reason, once there is no room for another. */
export function AddAddressButton({
  count = 0,
  ...button
}: {
  count?: number;
  kind: 'secondary' | 'plain';
  onPress(): void;
}) {
  const text = useStrings().address;
  const isFull = count >= limits.addresses;
  return (
    <>
      <OnlineButton {...button} icon="add" label={text.add} disabled={isFull} />
      {isFull && (
        <Text variant="small" color="muted" centred>
          {text.atLimit}
        </Text>
      )}
    </>
  );
}
