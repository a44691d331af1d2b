import { formatDocumentNumber } from '../../../../backend/domain/formatting';
import { getInvoiceStatus } from '../../../../backend/domain/statuses';
import { Button, Row, Screen } from '../../../components';
import { SendSheet } from '../../../components/documents';
import useDisclosure from '../../../hooks/useDisclosure';
import { useActions, useToday } from '../../../store';
import PaymentList from '../payments/PaymentList';
import PaymentSheet from '../payments/PaymentSheet';
import useInvoiceClient from '../useInvoiceClient';
import BalanceCard from './BalanceCard';
import InvoiceContents from './InvoiceContents';
import InvoiceFooter from './InvoiceFooter';
import InvoiceMenu from './InvoiceMenu';
import InvoiceNotice from './InvoiceNotice';
import useInvoiceActions from './useInvoiceActions';

const InvoiceDetail = ({ invoice }) => {
  const { syncRecords } = useActions();
  const client = useInvoiceClient(invoice);
  const status = getInvoiceStatus(invoice, useToday());
  const actions = useInvoiceActions(invoice);
  const sendSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const isPayable = status !== 'paid' && status !== 'void';

  return (
    <Screen
      title={formatDocumentNumber(invoice)}
      subtitle={client?.name}
      hasOverlap
      onRefresh={syncRecords}
      headerActions={<InvoiceMenu invoice={invoice} actions={actions} />}
      footer={
        isPayable ? (
          <InvoiceFooter
            isDraft={status === 'draft'}
            onSend={sendSheet.open}
            onRecordPayment={paymentSheet.open}
          />
        ) : (
          <Button isWide variant="tonal" {...actions.downloadPdf} />
        )
      }
    >
      <BalanceCard invoice={invoice} status={status} />
      <InvoiceNotice invoice={invoice} onResend={sendSheet.open} />
      {isPayable && (
        <Row isWrapping>
          {[actions.copyPayLink, actions.downloadPdf].map(action => (
            <Button
              key={action.label}
              isWide
              variant="surface"
              size="small"
              {...action}
            />
          ))}
        </Row>
      )}
      <InvoiceContents invoice={invoice} editAction={actions.editDraft} />
      <PaymentList invoice={invoice} />
      <SendSheet
        type="invoices"
        document={invoice}
        isVisible={sendSheet.isOpen}
        onClose={sendSheet.close}
      />
      <PaymentSheet
        invoice={invoice}
        isVisible={paymentSheet.isOpen}
        onClose={paymentSheet.close}
      />
    </Screen>
  );
};

export default InvoiceDetail;
