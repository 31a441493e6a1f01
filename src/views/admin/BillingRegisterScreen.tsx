import { importRegister } from '../../store/admin/imports';
import { imports } from '../../utils/strings/imports';
import { ImportPage } from './ImportPage';

export function BillingRegisterScreen() {
  return <ImportPage heading={imports.register.heading} body={imports.register.body} send={importRegister} />;
}
