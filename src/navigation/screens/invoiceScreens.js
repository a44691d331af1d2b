import CardPaymentsScreen from '../../screens/cardPayments/CardPaymentsScreen';
import InvoiceDetailScreen from '../../screens/invoices/InvoiceDetailScreen';
import InvoiceEditorScreen from '../../screens/invoices/InvoiceEditorScreen';

export default {
  CardPayments: CardPaymentsScreen,
  InvoiceDetail: InvoiceDetailScreen,
  InvoiceEditor: InvoiceEditorScreen,
};
