import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isWithin } from '../../../domain/bounds';
import type { Point } from '../../../domain/schemas/common';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { PinMap } from '../../components/map/PinMap';
import { Notice } from '../../components/Notice';
import { Heading } from '../../components/Text';
import { useCity } from '../../store/city';
import { locateDevice } from '../../store/device';
import { strings } from '../../utils/strings';
import { PlaceSearch } from './PlaceSearch';

export function PinPicker({ pin, onChange }: { pin: Point | undefined; onChange(pin: Point): void }) {
  const city = useCity();
  const [focus, setFocus] = useState(pin);
  /** Where "Place pin here" would put it. Set by a search result, which only moves the map. */
  const [aim, setAim] = useState<Point>();
  const [locationProblem, setLocationProblem] = useState<string>();
  const [isLocating, setIsLocating] = useState(pin === undefined);
  /** Counts what the user does to the map, so that a fix which arrives after any of it is dropped. */
  const moves = useRef(0);

  function takeOver(): void {
    moves.current += 1;
    setIsLocating(false);
    setLocationProblem(undefined);
  }

  function place({ lat, lng }: Point): void {
    takeOver();
    setAim(undefined);
    onChange({ lat, lng });
  }

  /** Unasked, a fix is used only inside the city: someone abroad may be booking for their family. */
  function locate(isAsked: boolean): void {
    const started = moves.current;
    void locateDevice().then((fix) => {
      if (moves.current !== started) return;
      setIsLocating(false);
      if (!fix) return setLocationProblem(strings.pin.noLocation);
      if (!isAsked && !isWithin(city.bounds, fix)) return setLocationProblem(strings.pin.outside(city.name));
      place(fix);
      setFocus(fix);
    });
  }

  const locateAtStart = useEffectEvent(() => pin === undefined && locate(false));
  useEffect(() => void locateAtStart(), []);

  return (
    <Stack>
      <Heading>{strings.pin.section}</Heading>
      <PlaceSearch
        onPick={(found) => {
          takeOver();
          setAim(found);
          setFocus(found);
        }}
      />
      <PinMap
        city={city}
        pin={pin}
        focus={focus}
        showCentre={aim !== undefined}
        editing={{
          onDragStart: takeOver,
          onPinChange: place,
          onCentreChange: (centre) => setAim((was) => was && centre),
        }}
      />
      {aim ? (
        <Button icon="pin" label={strings.pin.placeHere} onPress={() => place(aim)} />
      ) : (
        <Notice
          tone={locationProblem ? 'waiting' : pin ? 'good' : 'info'}
          message={locationProblem ?? (pin ? strings.pin.placed : strings.pin.needed)}
        />
      )}
      <Button
        kind="secondary"
        icon="locate"
        label={strings.pin.useLocation}
        busy={isLocating}
        onPress={() => {
          setIsLocating(true);
          locate(true);
        }}
      />
    </Stack>
  );
}
