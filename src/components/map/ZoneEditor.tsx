import { useMemo, useState } from 'react';
import { isWithin } from '../../../domain/bounds';
import type { Bounds } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';
import { boundsOf, cornersOf, nearestSide, withCorner, type Outline } from '../../utils/geo/outline';
import { zonesText } from '../../utils/strings/zones';
import { Button } from '../controls/Button';
import { FieldNote } from '../forms/TextField';
import { Stack, Wrap } from '../layout/containers';
import { Text } from '../theme/Text';
import { PinMap } from './PinMap';
import type { PinMapProps } from './types';

/** An imported outline can have thousands of corners, and each handle is a view of its own. */
const MOST_HANDLES = 150;

interface Props extends Pick<PinMapProps, 'city' | 'areas' | 'marks'> {
  value: Outline;
  onChange(outline: Outline): void;
  /** A new zone takes its corners in the order that they are tapped. */
  isNew: boolean;
  error?: string;
}

/** Draws and edits a zone's outline, on either map. */
export function ZoneEditor({ value, onChange, isNew, error, ...map }: Props) {
  const text = zonesText;
  const [history, setHistory] = useState<Outline[]>([]);
  const [chosen, setChosen] = useState<number>();
  const [view, setView] = useState<Bounds>();
  const corners = useMemo(() => cornersOf(value), [value]);
  const [frame] = useState(() => (corners.length > 0 ? boundsOf(corners) : undefined));

  const inView = useMemo(() => {
    const all = corners.map((at, index) => ({ index, at, label: text.corner(index + 1), isChosen: index === chosen }));
    const shown = all.length <= MOST_HANDLES ? all : all.filter(({ at }) => view && isWithin(view, at));
    return shown.length <= MOST_HANDLES ? shown : [];
  }, [corners, chosen, view, text]);

  function change(next: Outline, past = [...history, value]): void {
    setHistory(past);
    setChosen(undefined);
    onChange(next);
  }

  function add(point: Point): void {
    if (corners.length === 0) return change([[[point]]]);
    change(withCorner(value, isNew ? corners.length - 1 : nearestSide(value, point), (corner) => [corner, point]));
  }

  const previous = history.at(-1);
  return (
    <Stack gap={8}>
      <PinMap
        {...map}
        isTall
        frame={frame}
        chosenArea={value}
        editing={{
          onPinChange: add,
          onViewChange: (_centre, bounds) => corners.length > MOST_HANDLES && setView(bounds),
        }}
        handles={{
          items: inView,
          onMove: (index, to) => change(withCorner(value, index, () => [to])),
          onPress: (index) => setChosen(index === chosen ? undefined : index),
        }}
      />
      <Wrap spread>
        <Text variant="label">{text.corners(corners.length)}</Text>
        <Wrap>
          <Button
            kind="secondary"
            label={text.undo}
            disabled={!previous}
            onPress={() => previous && change(previous, history.slice(0, -1))}
          />
          <Button
            kind="secondary"
            label={text.removeCorner}
            disabled={chosen === undefined}
            onPress={() => chosen !== undefined && change(withCorner(value, chosen, () => []))}
          />
        </Wrap>
      </Wrap>
      <FieldNote error={error} hint={isNew ? text.drawHint : inView.length === 0 ? text.zoomIn : text.editHint} />
    </Stack>
  );
}
