import { useMemo } from 'react';
import { fields } from '../../../../domain/fields';
import type { Zone } from '../../../../domain/schemas/zones';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { ZoneEditor } from '../../../components/map/ZoneEditor';
import { useDeleteZone, useSaveZone, useZones } from '../../../store/queries/admin/zones';
import { fromCoordinates, toCoordinates } from '../../../utils/geo/outline';
import { admin } from '../../../utils/strings/admin';
import { zonesText } from '../../../utils/strings/zones';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { Page } from '../../shared/page/Page';
import { RecordPanel } from '../shared/RecordPanel';
import { SaveOrRemove } from '../shared/SaveOrRemove';
import { useCityLayers } from '../shared/useCityLayers';
import { ZoneFacts } from './ZoneFacts';

function ZoneForm({ navigation, saved }: ScreenProps<'Zone'> & { saved?: Zone }) {
  const text = zonesText;
  const layers = useCityLayers(saved?.id);
  const write = useSaveZone(saved);
  const remove = useDeleteZone();
  // One string to the form, which would otherwise copy and compare every corner as a field of its own.
  const shape = useMemo(() => JSON.stringify(saved?.shape.coordinates ?? []), [saved?.shape]);
  const form = useSaveForm(
    { name: saved?.name ?? '', corners: shape },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );

  const save = () =>
    form.submit(
      ({ name, corners }, version) =>
        write({ name, shape: { type: 'MultiPolygon', coordinates: JSON.parse(corners) }, version }),
      () => navigation.goBack(),
      'save',
    );
  const removal = saved && { text, body: saved.name, remove: () => remove(saved) };

  return (
    <Page error={form.error} footer={<SaveOrRemove form={form} onSave={save} removal={removal} />}>
      <FormField control={form.control} name="name" rule={fields.name} label={admin.name} />
      <Controlled control={form.control} name="corners" validate={(corners) => hasCorners(corners) || text.tooFew}>
        {(field) => <Corners {...field} layers={layers} isNew={!saved} />}
      </Controlled>
    </Page>
  );
}

const hasCorners = (corners: string): boolean => (fromCoordinates(JSON.parse(corners))[0]?.[0]?.length ?? 0) >= 3;

interface CornersProps {
  value: string;
  onChange(corners: string): void;
  error?: string;
  layers: ReturnType<typeof useCityLayers>;
  isNew: boolean;
}

function Corners({ value, onChange, layers, ...editor }: CornersProps) {
  const outline = useMemo(() => fromCoordinates(JSON.parse(value)), [value]);
  return (
    <ZoneEditor
      {...layers}
      {...editor}
      value={outline}
      onChange={(next) => onChange(JSON.stringify(toCoordinates(next)))}
    />
  );
}

export function ZoneScreen(props: ScreenProps<'Zone'>) {
  return (
    <RecordPanel list={useZones()} id={props.route.params?.id} facts={(saved) => <ZoneFacts zone={saved} />}>
      {(saved) => <ZoneForm {...props} saved={saved} />}
    </RecordPanel>
  );
}
