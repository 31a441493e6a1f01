import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { groupThousands } from '../../../../domain/numbers';
import type { ImportReport, ImportSample } from '../../../../domain/schemas/imports';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Table, type Column } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { saveCsv } from '../../../store/device/files';
import { imports as text } from '../../../utils/strings/imports';

const tones = { added: 'good', changed: 'info', skipped: 'bad', unchanged: 'neutral', passedOver: 'neutral' } as const;
const outcomes = Object.keys(tones) as ImportSample['outcome'][];

type Labels = Record<ImportSample['outcome'], string>;

function Outcome({ sample: { outcome, cause, text: row }, labels }: { sample: ImportSample; labels: Labels }) {
  return (
    <Stack gap={2} style={styles.outcome}>
      <Chip label={labels[outcome]} tone={tones[outcome]} />
      {cause && (
        <Text variant="small" color={outcome === 'skipped' ? 'bad' : 'waiting'}>
          {cause}
        </Text>
      )}
      {row && <Text variant="small">{row}</Text>}
    </Stack>
  );
}

interface Props {
  name: string;
  report: ImportReport;
  isDone: boolean;
  /** Stands between the counts and the rows that show its effect. */
  choices: ReactNode;
}

export function ImportReportView({ name, report, isDone, choices }: Props) {
  const labels = isDone ? text.outcomes : text.planned;
  const toMend = report.skipped + report.incomplete;
  const columns: Column<ImportSample & { id: string }>[] = [
    { title: text.line, width: 70, cell: text.lineNo },
    ...report.columns.map((title, index) => ({ title, width: 130, cell: ({ cells }: ImportSample) => cells[index] })),
    { title: text.outcome, width: 260, cell: (sample) => <Outcome sample={sample} labels={labels} /> },
  ];
  const header = (
    <Stack style={styles.header}>
      <Heading>{name}</Heading>
      <Notice tone={isDone ? 'good' : 'info'} message={isDone ? text.done(report) : text.preview(report)} />
      <Wrap spread>
        <Wrap>
          <Text variant="label">{text.rows(report)}</Text>
          {outcomes.map((outcome) => (
            <Chip
              key={outcome}
              label={`${labels[outcome]}: ${groupThousands(report[outcome])}`}
              tone={report[outcome] > 0 ? tones[outcome] : 'neutral'}
            />
          ))}
        </Wrap>
        <Wrap>
          {toMend > 0 && (
            <Button
              kind="secondary"
              label={text.downloadToMend(toMend)}
              onPress={() => saveCsv?.(text.listFile(name, 'to-mend'), report.skippedCsv)}
            />
          )}
          <Button
            kind="plain"
            label={text.downloadPassedOver}
            onPress={() => saveCsv?.(text.listFile(name, 'passed-over'), report.passedOverCsv)}
          />
        </Wrap>
      </Wrap>
      {report.incomplete > 0 && (
        <Text variant="small" color="waiting">
          {text.incomplete(report)}
        </Text>
      )}
      {report.notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
      {choices}
      <Text variant="label" color="muted">
        {text.samples}
      </Text>
    </Stack>
  );
  const items = report.samples.map((sample) => ({ ...sample, id: text.lineNo(sample) }));
  return <Table columns={columns} items={items} header={header} empty={<></>} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  outcome: { flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start', paddingVertical: 4 },
});
