import { useState } from 'react';
import {
  Card,
  EmailField,
  FactList,
  SectionHeading,
  TextField,
} from '../../../components';
import CompanyNameField from '../../../components/company/CompanyNameField';
import CurrencyField from '../../../components/company/CurrencyField';
import { useCompany, useIsOwner } from '../../../store';
import CompanySettingsForm from '../CompanySettingsForm';
import BrandColorField from './BrandColorField';
import BrandingSummary from './BrandingSummary';
import LogoField from './LogoField';
import TimeZoneField from './TimeZoneField';

const TITLE = 'Branding and terms';

const FIELD_NAMES = [
  'logoUrl',
  'brandColor',
  'name',
  'email',
  'phone',
  'address',
  'timeZone',
  'terms',
  'paymentInstructions',
  'currency',
];

const BrandingScreen = () => {
  const company = useCompany();
  const isOwner = useIsOwner();
  const [isLogoUploading, setIsLogoUploading] = useState(false);

  if (!isOwner) {
    return <BrandingSummary title={TITLE} company={company} />;
  }
  return (
    <CompanySettingsForm
      title={TITLE}
      fieldNames={FIELD_NAMES}
      isSaveDisabled={isLogoUploading}
    >
      <LogoField onUploadingChange={setIsLogoUploading} />
      <Card>
        <BrandColorField />
      </Card>
      <SectionHeading title="Company details" />
      <Card variant="fields">
        <CompanyNameField />
        <EmailField
          icon="email-outline"
          autoComplete="email"
          hint="Clients’ replies go here."
        />
        <TextField
          name="phone"
          label="Phone"
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          name="address"
          label="Address"
          icon="map-marker-outline"
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <TimeZoneField />
      </Card>
      <SectionHeading title="Printed on documents" />
      <Card variant="fields">
        <TextField
          name="terms"
          label="Terms"
          placeholder="Warranty, weather delays, cancellation"
          multiline
        />
        <TextField
          name="paymentInstructions"
          label="Payment instructions"
          placeholder="Who to make checks out to, and where to send them"
          hint="Shown on invoices."
          multiline
        />
        {!company.isCurrencyLocked && (
          <CurrencyField hint="Locked once you send a proposal or an invoice." />
        )}
      </Card>
      {company.isCurrencyLocked && (
        <FactList
          facts={[
            {
              label: 'Currency',
              value: `${company.currency}, locked since your first document was sent`,
            },
          ]}
        />
      )}
    </CompanySettingsForm>
  );
};

export default BrandingScreen;
