import { EmptyState, Screen } from '../../components';

const InvoicesScreen = () => (
  <Screen variant="tab" title="Invoices">
    <EmptyState icon="receipt-text" message="No invoices yet." />
  </Screen>
);

export default InvoicesScreen;
