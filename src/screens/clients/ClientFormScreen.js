import {
  Button,
  Card,
  EmailField,
  Form,
  Screen,
  SectionHeading,
  SwitchField,
  TextField,
} from '../../components';
import { spacing } from '../../constants/theme';
import useToast from '../../hooks/useToast';
import useUnsavedGuard from '../../hooks/useUnsavedGuard';
import PropertyFields from './form/PropertyFields';
import useClientForm from './form/useClientForm';
import { startNextAction } from './startNextAction';

const SAVE_LABELS = {
  estimate: 'Save and measure',
  invoice: 'Save and start invoice',
};

const ClientFormScreen = ({ navigation, route }) => {
  const {
    clientId,
    nextAction,
    initialName,
    isAddingProperty = false,
  } = route.params ?? {};
  const showToast = useToast();

  const leaveForm = saved => {
    allowLeaving();
    if (nextAction) {
      startNextAction(navigation, { nextAction, ...saved });
      return;
    }
    showToast('Client saved');
    if (clientId) {
      navigation.goBack();
    } else {
      navigation.replace('ClientDetail', { clientId: saved.clientId });
    }
  };

  const { form, newPropertyId, requiredPropertyId } = useClientForm({
    clientId,
    initialName,
    isAddingProperty,
    isPropertyRequired: nextAction === 'estimate',
    onSaved: leaveForm,
  });
  const { allowLeaving } = useUnsavedGuard(form.dirty);

  return (
    <Screen
      title={clientId ? 'Edit client' : 'New client'}
      hasOverlap
      footer={
        <Button
          isWide
          label={SAVE_LABELS[nextAction] ?? 'Save client'}
          onPress={form.submitForm}
          isWorking={form.isSubmitting}
        />
      }
    >
      <Form form={form} gap={spacing.md}>
        <Card variant="fields">
          <TextField
            name="name"
            label="Name"
            placeholder="Person or business"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!clientId}
          />
          <PropertyFields
            requiredPropertyId={requiredPropertyId}
            initialFocusId={isAddingProperty ? newPropertyId : undefined}
          />
        </Card>
        <SectionHeading title="Contact" />
        <Card variant="fields">
          <EmailField
            icon="email-outline"
            hint="Proposals and invoices are sent here."
          />
          <TextField
            name="phone"
            label="Phone"
            icon="phone-outline"
            inputMode="tel"
          />
        </Card>
        <SectionHeading title="Billing and notes" />
        <Card variant="fields">
          <TextField
            name="billingAddress"
            label="Billing address"
            placeholder="If different from the property"
            autoCapitalize="words"
          />
          <SwitchField
            name="isTaxExempt"
            label="Tax exempt"
            hint="No tax on this client’s proposals and invoices."
          />
          <TextField
            name="notes"
            label="Notes"
            placeholder="Gate code, pets, best time to call"
            hint="Only your team sees these."
            multiline
          />
        </Card>
      </Form>
    </Screen>
  );
};

export default ClientFormScreen;
