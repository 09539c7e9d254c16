import { Screen } from '../../ui/screen';

export function InvoicesScreen() {
  return <Screen title="Invoices" />;
}
