import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { groupThousands } from '../../../../domain/numbers';
import type { PreviewedZone, ZonePreview } from '../../../../domain/schemas/zones';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Table, type Column } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { admin } from '../../../utils/strings/admin';
import { imports } from '../../../utils/strings/imports';
import { zonesText as text } from '../../../utils/strings/zones';
import { ZonePreviewMap } from './ZonePreviewMap';

type Outcome = PreviewedZone['outcome'];
/** In the order of the list: what is lost or overwritten comes first. */
const tones = { skipped: 'bad', changed: 'waiting', added: 'good', unchanged: 'neutral' } as const;
const outcomes = Object.keys(tones) as Outcome[];

const zonesThatAre = (outcome: Outcome, { zones }: ZonePreview) => zones.filter((zone) => zone.outcome === outcome);

export const changesIn = (preview: ZonePreview): number =>
  zonesThatAre('added', preview).length + zonesThatAre('changed', preview).length;

interface Props {
  name: string;
  preview: ZonePreview;
  isDone: boolean;
  onChooseField(field: string): void;
}

function FieldChoice({ preview: { fields, zoneName }, onChooseField }: Pick<Props, 'preview' | 'onChooseField'>) {
  const [isOpen, setIsOpen] = useState(false);
  if (zoneName !== null && !isOpen) {
    return (
      fields.length > 1 && (
        <Button kind="secondary" label={text.changeField(zoneName)} onPress={() => setIsOpen(true)} />
      )
    );
  }
  return (
    <Choices
      label={text.nameField}
      layout="list"
      options={fields.map(({ name, sample }) => ({ value: name, label: name, detail: sample }))}
      value={zoneName ?? undefined}
      onChange={(field) => {
        setIsOpen(false);
        onChooseField(field);
      }}
    />
  );
}

function OutcomeCell({ zone: { outcome, note }, label }: { zone: PreviewedZone; label: string }) {
  return (
    <Stack gap={4} style={styles.outcome}>
      <Chip label={label} tone={tones[outcome]} />
      {note !== undefined && (
        <Text variant="small" color={outcome === 'skipped' ? 'bad' : 'muted'}>
          {outcome === 'skipped' ? text.skipped(note) : text.mended(note)}
        </Text>
      )}
    </Stack>
  );
}

/** What a zone file would do, or did: on the map, and zone by zone. */
export function ZonePreviewView({ name, preview, isDone, onChooseField }: Props) {
  const labels = isDone ? text.outcomes : text.planned;
  const count = (outcome: Outcome): number => zonesThatAre(outcome, preview).length;
  const mustChoose = preview.zoneName === null && preview.fields.length > 0;
  const status = isDone ? text.imported(count('added'), count('changed')) : text.preview(changesIn(preview));
  const header = (
    <Stack style={styles.header}>
      <Heading>{name}</Heading>
      <Notice tone={isDone ? 'good' : 'info'} message={mustChoose ? text.chooseField : status} />
      <Wrap>
        {outcomes.filter(count).map((outcome) => (
          <Chip key={outcome} label={`${labels[outcome]}: ${groupThousands(count(outcome))}`} tone={tones[outcome]} />
        ))}
        {preview.fileNotes.length > 0 && <Chip label={text.notes(preview.fileNotes.length)} tone="waiting" />}
      </Wrap>
      {!isDone && changesIn(preview) > 0 && <ZonePreviewMap key={preview.seen} zones={preview.zones} />}
      {!isDone && preview.fields.length > 0 && <FieldChoice preview={preview} onChooseField={onChooseField} />}
      {preview.fileNotes.map((note, index) => (
        <Text key={index} variant="small">
          {note}
        </Text>
      ))}
    </Stack>
  );
  const columns: Column<PreviewedZone & { id: string }>[] = [
    { title: admin.name, width: 200, cell: (zone) => zone.name },
    { title: imports.outcome, width: 300, cell: (zone) => <OutcomeCell zone={zone} label={labels[zone.outcome]} /> },
  ];
  const items = outcomes
    .flatMap((outcome) => zonesThatAre(outcome, preview))
    .map((zone) => ({ ...zone, id: zone.name }));
  return <Table columns={columns} items={items} header={header} empty={<></>} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: 8, paddingBottom: 8 },
  outcome: { flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start' },
});
