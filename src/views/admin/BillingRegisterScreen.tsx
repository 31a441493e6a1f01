import { importRegister } from '../../store/imports';
import { imports } from '../../utils/strings/imports';
import { ImportPage } from '../staff/ImportPage';

export function BillingRegisterScreen() {
  return <ImportPage heading={imports.register.heading} body={imports.register.body} send={importRegister} />;
}
