import {
  Card,
  ErrorNotice,
  SectionHeading,
  SkeletonRows,
} from '../../../components';
import { useChildRecords, usePaging } from '../../../store';
import PaymentRow from './PaymentRow';

const compareNewestFirst = (first, second) =>
  Date.parse(second.paidAt) - Date.parse(first.paidAt);

const PaymentList = ({ invoice }) => {
  const filter = { invoiceId: invoice.id };
  const payments = useChildRecords('payments', filter);
  // Sync leaves out the payments of old, closed invoices.
  const paging = usePaging('payments', filter, {
    isEnabled: Boolean(invoice.issuedAt),
  });

  if (payments.length > 0) {
    return (
      <>
        <SectionHeading title="Payments" />
        <Card variant="rows">
          {[...payments].sort(compareNewestFirst).map(payment => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              currency={invoice.currency}
            />
          ))}
        </Card>
      </>
    );
  }
  if (!invoice.amountPaid) {
    return null;
  }
  return paging.isLoadingMore ? (
    <SkeletonRows count={1} />
  ) : (
    <ErrorNotice error={paging.error} onRetry={paging.loadMore} />
  );
};

export default PaymentList;
