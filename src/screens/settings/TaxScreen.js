import { formatNumber } from '../../../backend/domain/formatting';
import { Card, ListRow, SectionHeading } from '../../components';
import TaxRateField from '../../components/company/TaxRateField';
import { useCompany, useIsOwner } from '../../store';
import CompanySettingsForm from './CompanySettingsForm';
import ReadOnlySettings from './ReadOnlySettings';

const TaxRules = () => (
  <>
    <SectionHeading title="Where it applies" />
    <Card variant="rows">
      <ListRow
        icon="file-document-edit-outline"
        title="Drafts and new documents"
        subtitle="Anything already sent keeps the rate it was sent with."
      />
      <ListRow
        icon="format-list-checks"
        title="Taxable lines"
        subtitle="Turn tax off for a line, such as labor, in the estimate or the price list."
      />
      <ListRow
        icon="account-check-outline"
        title="Clients who aren’t exempt"
        subtitle="Mark a client tax exempt when you add or edit them."
      />
    </Card>
  </>
);

const TaxScreen = () => {
  const { taxRatePct } = useCompany();
  const isOwner = useIsOwner();

  return isOwner ? (
    <CompanySettingsForm title="Tax" fieldNames={['taxRatePct']}>
      <Card>
        <TaxRateField hint="From 0 to 30." />
      </Card>
      <TaxRules />
    </CompanySettingsForm>
  ) : (
    <ReadOnlySettings
      title="Tax"
      subject="the tax rate"
      facts={[{ label: 'Tax rate', value: `${formatNumber(taxRatePct)}%` }]}
    >
      <TaxRules />
    </ReadOnlySettings>
  );
};

export default TaxScreen;
