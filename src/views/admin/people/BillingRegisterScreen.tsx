import { importRegister } from '../../../store/queries/imports';
import { imports } from '../../../utils/strings/imports';
import { ImportPage } from '../../staff/imports/ImportPage';

export function BillingRegisterScreen() {
  return <ImportPage heading={imports.register.heading} body={imports.register.body} send={importRegister} />;
}
