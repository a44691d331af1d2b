import { useState } from 'react';
import { companySchema } from '../../../backend/domain/accountSchemas';
import { Button, Form, Screen } from '../../components';
import { spacing } from '../../constants/theme';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import useUnsavedGuard from '../../hooks/useUnsavedGuard';
import { useActions, useCompany } from '../../store';

/** A screen that edits the company's `fieldNames` and saves those that changed. */
const CompanySettingsForm = ({
  title,
  fieldNames,
  isSaveDisabled = false,
  children,
}) => {
  const showToast = useToast();
  const { updateCompany } = useActions();
  const [baseCompany] = useState(useCompany());

  const saveChanges = async values => {
    const changes = Object.entries(values).filter(
      ([name, value]) => value !== baseCompany[name],
    );
    if (changes.length > 0) {
      await updateCompany(Object.fromEntries(changes));
      showToast(`${title} saved`);
    }
    goBackIfFocused();
  };

  const form = useForm({
    initialValues: Object.fromEntries(
      fieldNames.map(name => [name, baseCompany[name]]),
    ),
    schema: companySchema,
    onSubmit: saveChanges,
  });
  const { goBackIfFocused } = useUnsavedGuard(form.dirty);

  return (
    <Screen
      title={title}
      footer={
        <Button
          isWide
          needsConnection
          label="Save"
          onPress={form.submitForm}
          isDisabled={isSaveDisabled}
          isWorking={form.isSubmitting}
        />
      }
    >
      <Form form={form} gap={spacing.md}>
        {children}
      </Form>
    </Screen>
  );
};

export default CompanySettingsForm;
