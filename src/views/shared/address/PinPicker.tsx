import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { isWithin } from '../../../../domain/bounds';
import type { Point } from '../../../../domain/schemas/common';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { RevealContext } from '../../../components/layout/ScrollStop';
import { PinMap } from '../../../components/map/PinMap';
import { Heading } from '../../../components/theme/Text';
import { locateDevice } from '../../../store/device/location';
import { useMapCity } from '../../../store/queries/places';
import { PlaceSearch } from './PlaceSearch';

/** What the user has begun, which has yet to give a pin. */
export interface PinDraft {
  /** What is typed in the search, until a place is picked or the pin is placed. */
  search?: string;
  /** Where "Place pin here" would put it. */
  aim?: Point;
}

export interface PinState {
  pin: Point | null;
  draft: PinDraft;
  onChange(pin: Point | null, draft?: PinDraft): void;
}

interface Props extends PinState {
  /** The device is at a desk, so where it is says nothing of the pin. */
  isCallers?: boolean;
}

/**
 * A search result, or a fix that is wide or was not asked for, only moves the map. Until the user places the pin there
 * or keeps the old one, there is none, so nobody saves a pin that they have not seen. Nor is one placed outside the city.
 */
export function PinPicker({ pin, draft, onChange, isCallers }: Props) {
  const strings = useStrings();
  const text = { ...strings.pin, ...(isCallers && strings.callers.pin) };
  const city = useMapCity();
  const [focus, setFocus] = useState(pin ?? undefined);
  const { aim } = draft;
  const reveal = useContext(RevealContext);
  const map = useRef<View>(null);
  const [locationProblem, setLocationProblem] = useState<string>();
  const [isLocating, setIsLocating] = useState(pin === null);
  /** Counts what the user does to the map, so that a fix which arrives after any of it is dropped. */
  const moves = useRef(0);

  // A pin that was placed at the screen's foot, or moved by someone else, is brought into view.
  const [placed, setPlaced] = useState(pin);
  if (pin && (pin.lat !== placed?.lat || pin.lng !== placed.lng)) {
    setPlaced(pin);
    setFocus(pin);
    setIsLocating(false);
    setLocationProblem(undefined);
  }
  useEffect(() => void (moves.current += 1), [placed]);

  function takeOver(): void {
    moves.current += 1;
    setIsLocating(false);
    setLocationProblem(undefined);
  }

  function placePin({ lat, lng }: Point): void {
    if (!isWithin(city.bounds, { lat, lng })) return aimAt({ lat, lng });
    takeOver();
    setPlaced({ lat, lng });
    onChange({ lat, lng });
  }

  function placeInView(point: Point): void {
    takeOver();
    onChange(point);
    setFocus({ ...point });
  }

  function aimAt(at: Point): void {
    takeOver();
    setFocus(at);
    onChange(null, { aim: at });
  }

  function showFound(place: Point): void {
    aimAt(place);
    if (map.current) reveal?.(map.current);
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

  const shown = aim ?? pin;
  const outside = shown && !isWithin(city.bounds, shown) ? text.outside(city.name) : undefined;
  const problem = outside ?? locationProblem;
  const old = aim && placed;

  return (
    <Stack>
      <Heading>{text.section}</Heading>
      <PlaceSearch onType={(search) => onChange(pin, { aim, search: search.trim() })} onPick={showFound} />
      <View ref={map}>
        <PinMap
          city={city}
          pin={pin ?? undefined}
          focus={focus}
          showCentre={aim !== undefined}
          editing={{
            onDragStart: takeOver,
            onPinChange: placePin,
            onViewChange: (at) => aim && onChange(null, { ...draft, aim: at }),
          }}
        />
      </View>
      <Notice
        isWarning={problem !== undefined && shown !== null}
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
