import { StyleSheet } from 'react-native';
import { groupThousands } from '../../../../domain/numbers';
import type { ImportReport, ImportSample } from '../../../../domain/schemas/imports';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Stack, Wrap } from '../../../components/layout/containers';
import { Table, type Column } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { imports as text } from '../../../utils/strings/imports';

const tones = { added: 'good', changed: 'info', skipped: 'bad', unchanged: 'neutral' } as const;
const outcomes = Object.keys(tones) as ImportSample['outcome'][];

interface Props {
  name: string;
  report: ImportReport;
  isDone: boolean;
  onDownload(): void;
}

export function ImportReportView({ name, report, isDone, onDownload }: Props) {
  const labels = isDone ? text.outcomes : text.planned;
  const columns: Column<ImportSample & { id: string }>[] = [
    { title: text.line, width: 70, cell: ({ line }) => text.lineNo(line) },
    ...report.columns.map((title, index) => ({ title, width: 130, cell: ({ cells }: ImportSample) => cells[index] })),
    {
      title: text.outcome,
      width: 220,
      cell: ({ outcome, cause }) =>
        cause ? (
          <Text variant="small" color="bad">
            {cause}
          </Text>
        ) : (
          <Chip label={labels[outcome]} tone={tones[outcome]} />
        ),
    },
  ];
  const header = (
    <Stack style={styles.header}>
      <Heading>{name}</Heading>
      <Notice tone={isDone ? 'good' : 'info'} message={isDone ? text.done(report) : text.preview(report)} />
      <Wrap spread>
        <Wrap>
          {outcomes.map((outcome) => (
            <Chip
              key={outcome}
              label={`${labels[outcome]}: ${groupThousands(report[outcome])}`}
              tone={report[outcome] > 0 ? tones[outcome] : 'neutral'}
            />
          ))}
        </Wrap>
        {report.skipped > 0 && <Button kind="secondary" label={text.download(report.skipped)} onPress={onDownload} />}
      </Wrap>
      {report.notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
      {report.samples.length > 0 && (
        <Text variant="label" color="muted">
          {text.samples}
        </Text>
      )}
    </Stack>
  );
  const items = report.samples.map((sample) => ({ ...sample, id: String(sample.line) }));
  return <Table columns={columns} items={items} header={header} empty={<></>} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 } });
