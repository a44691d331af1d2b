import { Linking } from 'react-native';
import {
  COUNTRY_OPTIONS,
  getCurrencyCountry,
} from '../../../backend/domain/paymentCountries';
import { onboardingSchema } from '../../../backend/domain/paymentSchemas';
import {
  Button,
  Card,
  ErrorNotice,
  Form,
  Screen,
  SelectField,
} from '../../components';
import useForm from '../../hooks/useForm';
import { useApi, useCompany, useIsOwner } from '../../store';
import OwnerOnlyNotice from '../settings/OwnerOnlyNotice';
import AccountStatusCard from './AccountStatusCard';
import CardPaymentFacts from './CardPaymentFacts';
import usePaymentAccount from './usePaymentAccount';

const DASHBOARD_URL = 'https://dashboard.stripe.com';

const CardPaymentsScreen = () => {
  const api = useApi();
  const { currency } = useCompany();
  const isOwner = useIsOwner();
  const { status, error, reloadQuery } = usePaymentAccount();

  // Stripe's onboarding does not run in a web view.
  const openOnboarding = async body => {
    const { url } = await api.createOnboardingLink(body);
    await Linking.openURL(url);
  };

  const form = useForm({
    initialValues: { country: getCurrencyCountry(currency) },
    schema: onboardingSchema,
    onSubmit: openOnboarding,
  });

  const mainAction = {
    not_connected: {
      label: 'Connect Stripe',
      isWorking: form.isSubmitting,
      onPress: form.submitForm,
    },
    needs_details: { label: 'Continue setup', onPress: openOnboarding },
    connected: {
      label: 'Open Stripe dashboard',
      variant: 'tonal',
      onPress: () => Linking.openURL(DASHBOARD_URL),
    },
  }[status];

  return (
    <Screen
      title="Card payments"
      hasOverlap
      onRefresh={reloadQuery}
      footer={
        isOwner &&
        mainAction && (
          <Button isWide icon="open-in-new" needsConnection {...mainAction} />
        )
      }
    >
      <AccountStatusCard status={status} />
      <ErrorNotice error={error} onRetry={reloadQuery} />
      {!isOwner && <OwnerOnlyNotice subject="card payments" />}
      {isOwner && status === 'not_connected' && (
        <Form form={form}>
          <Card variant="fields">
            <SelectField
              name="country"
              label="Country of your business"
              hint="Stripe can’t change this later."
              options={[{ value: '', label: 'Choose' }, ...COUNTRY_OPTIONS]}
            />
          </Card>
        </Form>
      )}
      {status !== 'not_configured' && <CardPaymentFacts />}
    </Screen>
  );
};

export default CardPaymentsScreen;
