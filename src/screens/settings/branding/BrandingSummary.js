import { FactList, Screen } from '../../../components';
import { formatTimeZone } from '../../../utils/timeZones';
import OwnerOnlyNotice from '../OwnerOnlyNotice';
import BrandPreview from './BrandPreview';

const BrandingSummary = ({ title, company }) => (
  <Screen title={title}>
    <OwnerOnlyNotice subject="branding and terms" />
    <BrandPreview company={company} />
    <FactList
      facts={[
        { label: 'Email', value: company.email },
        { label: 'Phone', value: company.phone },
        { label: 'Address', value: company.address },
        { label: 'Time zone', value: formatTimeZone(company.timeZone) },
        { label: 'Currency', value: company.currency },
        { label: 'Terms', value: company.terms },
        { label: 'Payment instructions', value: company.paymentInstructions },
      ]}
    />
  </Screen>
);

export default BrandingSummary;
