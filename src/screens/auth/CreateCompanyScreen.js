import { companySchema } from '../../../backend/domain/accountSchemas';
import { Button, Card, Form } from '../../components';
import CompanyNameField from '../../components/company/CompanyNameField';
import CurrencyField from '../../components/company/CurrencyField';
import TaxRateField from '../../components/company/TaxRateField';
import useForm from '../../hooks/useForm';
import { useActions } from '../../store';
import { getPhoneTimeZone } from '../../utils/timeZones';
import WelcomeFrame from './WelcomeFrame';

const CreateCompanyScreen = ({ navigation }) => {
  const { createCompany, signOut } = useActions();
  const form = useForm({
    initialValues: { name: '', currency: 'USD', taxRatePct: 0 },
    schema: companySchema,
    onSubmit: values =>
      createCompany({ ...values, timeZone: getPhoneTimeZone() }),
  });

  return (
    <WelcomeFrame
      variant="compact"
      title="Welcome"
      message="One more step, and you’re ready to quote your first job."
    >
      <Card>
        <Form form={form} title="Set up your company">
          <CompanyNameField />
          <CurrencyField />
          <TaxRateField hint="You can change this later in Settings." />
          <Button
            label="Create company"
            onPress={form.submitForm}
            isWorking={form.isSubmitting}
          />
        </Form>
      </Card>
      <Button
        label="I have an invite code"
        variant="surface"
        onPress={() => navigation.navigate('JoinCompany')}
      />
      <Button label="Sign out" variant="text" size="small" onPress={signOut} />
    </WelcomeFrame>
  );
};

export default CreateCompanyScreen;
