import { FactList, SectionHeading } from '../../../components';

const joinValues = values => values.filter(Boolean).join('\n');

const ClientFacts = ({ client }) => {
  const facts = [
    { label: 'Contact', value: joinValues([client.phone, client.email]) },
    {
      label: 'Billing',
      value: joinValues([
        client.billingAddress,
        client.isTaxExempt && 'Tax exempt',
      ]),
    },
    { label: 'Notes', value: client.notes },
  ].filter(fact => fact.value);

  return (
    facts.length > 0 && (
      <>
        <SectionHeading title="Details" />
        <FactList facts={facts} />
      </>
    )
  );
};

export default ClientFacts;
