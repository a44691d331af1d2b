import { Card, ListRow, SectionHeading } from '../../components';

const CardPaymentFacts = () => (
  <>
    <SectionHeading title="How it works" />
    <Card variant="rows">
      <ListRow
        icon="link-variant"
        title="Clients pay from the link"
        subtitle="A deposit when they accept, or the whole balance."
      />
      <ListRow
        icon="bank-outline"
        title="Money goes straight to you"
        subtitle="Stripe takes its fee and pays out to your bank."
      />
      <ListRow
        icon="check-decagram-outline"
        title="Invoices update themselves"
        subtitle="The client gets a receipt, and owners get an email."
      />
    </Card>
  </>
);

export default CardPaymentFacts;
