import { importFleet } from '../../../store/queries/imports';
import { imports } from '../../../utils/strings/imports';
import type { ScreenProps } from '../../navigation/routes';
import { ImportPage } from '../imports/ImportPage';

export function FleetImportScreen({ route: { params } }: ScreenProps<'FleetImport'>) {
  return <ImportPage heading={imports.fleet.heading} body={imports.fleet.body} send={importFleet(params?.hydrantId)} />;
}
