import { useState } from 'react';
import { Keyboard } from 'react-native';
import { fields } from '../../../domain/fields';
import type { Place } from '../../../domain/schemas/city';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { usePlaceSearch } from '../../store/city';
import { strings } from '../../utils/strings';
import { OnlineButton } from '../common/OnlineButton';

/** Searches when asked and not on each key, since searches are limited and Google charges for them. */
export function PlaceSearch({ onPick }: { onPick(place: Place): void }) {
  const [typed, setTyped] = useState('');
  const search = usePlaceSearch();
  const find = (): void => search.mutate(fields.placeSearch.clean(typed));
  const pick = (place: Place): void => {
    Keyboard.dismiss();
    search.reset();
    onPick(place);
  };

  return (
    <Stack gap={8}>
      <TextField
        label={strings.pin.search}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={find}
        enterKeyHint="search"
        error={search.error?.message}
        hint={search.data?.length === 0 ? strings.pin.noPlaces : undefined}
        action={
          <OnlineButton
            kind="secondary"
            icon="search"
            iconOnly
            label={strings.pin.find}
            busy={search.isPending}
            onPress={find}
          />
        }
      />
      {search.data?.map((place, index) => (
        <Row key={index} onPress={() => pick(place)}>
          <Text>{place.text}</Text>
        </Row>
      ))}
    </Stack>
  );
}
