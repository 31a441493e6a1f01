import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isWithin } from '../../../../domain/bounds';
import type { Point } from '../../../../domain/schemas/common';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import { Heading } from '../../../components/theme/Text';
import { locateDevice } from '../../../store/device/location';
import { useMapCity } from '../../../store/queries/places';
import { PlaceSearch } from './PlaceSearch';

interface Props {
  pin: Point | null;
  onChange(pin: Point | null): void;
  /** The device is at a desk, so where it is says nothing of the pin. */
  isCallers?: boolean;
}

/**
 * A search result, or a fix that is wide or was not asked for, only moves the map. Until the user places the pin there
 * or keeps the old one, there is none, so nobody saves a pin that they have not seen.
 */
export function PinPicker({ pin, onChange, isCallers }: Props) {
  const strings = useStrings();
  const text = { ...strings.pin, ...(isCallers && strings.callers.pin) };
  const city = useMapCity();
  const [focus, setFocus] = useState(pin ?? undefined);
  /** Where "Place pin here" would put it, and the pin that it would replace. */
  const [aim, setAim] = useState<{ at: Point; old: Point | null }>();
  const [locationProblem, setLocationProblem] = useState<string>();
  const [isLocating, setIsLocating] = useState(pin === null);
  /** Counts what the user does to the map, so that a fix which arrives after any of it is dropped. */
  const moves = useRef(0);

  // A pin that someone else moved is brought into view.
  const [placed, setPlaced] = useState(pin);
  if (pin && (pin.lat !== placed?.lat || pin.lng !== placed.lng)) {
    setPlaced(pin);
    setFocus(pin);
  }

  function takeOver(): void {
    moves.current += 1;
    setIsLocating(false);
    setLocationProblem(undefined);
  }

  function placePin({ lat, lng }: Point): void {
    takeOver();
    setAim(undefined);
    setPlaced({ lat, lng });
    onChange({ lat, lng });
  }

  function placeInView(point: Point): void {
    placePin(point);
    setFocus({ ...point });
  }

  function aimAt(at: Point): void {
    takeOver();
    setAim({ at, old: pin ?? aim?.old ?? null });
    setFocus(at);
    onChange(null);
  }

  function locate(isAsked: boolean): void {
    const started = moves.current;
    void locateDevice().then((fix) => {
      if (moves.current !== started) return;
      setIsLocating(false);
      if (!fix) return setLocationProblem(text.noLocation);
      // Someone abroad may be booking for their family.
      if (!isWithin(city.bounds, fix.point)) return setLocationProblem(text.abroad(city.name));
      if (isAsked && fix.isExact) return placeInView(fix.point);
      aimAt(fix.point);
      if (!fix.isExact) setLocationProblem(text.rough);
    });
  }

  const locateAtStart = useEffectEvent(() => pin === null && !isCallers && locate(false));
  useEffect(() => void locateAtStart(), []);

  const shown = aim?.at ?? pin;
  const problem = locationProblem ?? (shown && !isWithin(city.bounds, shown) ? text.outside(city.name) : undefined);
  const old = aim?.old;

  return (
    <Stack>
      <Heading>{text.section}</Heading>
      <PlaceSearch onPick={aimAt} />
      <PinMap
        city={city}
        pin={pin ?? undefined}
        focus={focus}
        showCentre={aim !== undefined}
        editing={{
          onDragStart: takeOver,
          onPinChange: placePin,
          onViewChange: (at) => setAim((was) => was && { ...was, at }),
        }}
      />
      {aim && <Button icon="pin" label={text.placeHere} onPress={() => placePin(aim.at)} />}
      <Notice
        tone={problem ? 'waiting' : pin ? 'good' : 'info'}
        message={problem ?? (aim ? undefined : pin ? text.placed : text.needed)}
      />
      {old && <Button kind="secondary" label={text.keepOld} onPress={() => placeInView(old)} />}
      {!isCallers && (
        <Button
          kind="secondary"
          icon="locate"
          label={text.useLocation}
          busy={isLocating}
          onPress={() => {
            setIsLocating(true);
            locate(true);
          }}
        />
      )}
    </Stack>
  );
}
