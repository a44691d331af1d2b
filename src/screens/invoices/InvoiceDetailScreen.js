import { MissingDocumentScreen } from '../../components/documents';
import { useRecord } from '../../store';
import InvoiceDetail from './detail/InvoiceDetail';

const InvoiceDetailScreen = ({ route }) => {
  const invoice = useRecord('invoices', route.params.invoiceId);

  return invoice ? (
    <InvoiceDetail invoice={invoice} />
  ) : (
    <MissingDocumentScreen type="invoices" />
  );
};

export default InvoiceDetailScreen;
