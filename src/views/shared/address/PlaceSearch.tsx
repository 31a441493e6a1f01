import { useState } from 'react';
import { Keyboard } from 'react-native';
import { coordinatesIn } from '../../../../domain/coordinates';
import { fields } from '../../../../domain/fields';
import type { Place } from '../../../../domain/schemas/city';
import type { Point } from '../../../../domain/schemas/common';
import { Row } from '../../../components/controls/Row';
import { TextField } from '../../../components/forms/TextField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { searchPlaces } from '../../../store/queries/places';
import { OnlineButton } from '../page/OnlineButton';
import { useAction } from '../page/useAction';

interface Props {
  onType(typed: string): void;
  onPick(point: Point): void;
}

/** Searches when asked and not on each key, since searches are limited and Google charges for them. */
export function PlaceSearch({ onType, onPick }: Props) {
  const strings = useStrings();
  const text = strings.pin;
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState<Place[]>();
  const search = useAction();

  function pick({ lat, lng }: Point): void {
    setFound(undefined);
    onPick({ lat, lng });
  }

  function find(): Promise<void> {
    // It would cover the results.
    Keyboard.dismiss();
    const point = coordinatesIn(typed);
    return search.run(async () =>
      point ? pick(point) : setFound(await searchPlaces(fields.placeSearch.clean(typed))),
    );
  }

  return (
    <Stack gap={8}>
      <TextField
        label={text.search}
        value={typed}
        onChangeText={(words) => {
          setTyped(words);
          onType(words);
        }}
        onSubmitEditing={find}
        enterKeyHint="search"
        error={search.error}
        hint={found?.length === 0 ? (typed.includes('://') ? text.noPlaceInLink : text.noPlaces) : undefined}
        action={
          <OnlineButton kind="secondary" icon="search" iconOnly label={text.find} busy={search.isBusy} onPress={find} />
        }
      />
      {found?.map((place, index) => (
        <Row key={index} onPress={() => pick(place)}>
          <Text>{place.text}</Text>
        </Row>
      ))}
    </Stack>
  );
}
