import { accountDeletionSchema } from '../../../../backend/domain/accountSchemas';
import { FormSheet, Notice, PasswordField } from '../../../components';
import { useActions, useCompany } from '../../../store';
import useMembers from '../team/useMembers';

/** `memberCount` is undefined when the team has not loaded. */
const describeLoss = (companyName, memberCount) => {
  if (memberCount > 1) {
    return `You’ll lose access to ${companyName}, and its records will stay with the rest of the team.`;
  }
  const condition =
    memberCount === 1
      ? 'You’re its only member, so'
      : 'If you’re its only member,';
  return `${condition} ${companyName} will be deleted too, with every client, proposal, invoice and pay link.`;
};

const DeleteAccountSheet = ({ isVisible, onClose }) => {
  const { deleteAccount } = useActions();
  const company = useCompany();
  const { members } = useMembers();

  return (
    <FormSheet
      isVisible={isVisible}
      title="Delete your account?"
      initialValues={{ password: '' }}
      schema={accountDeletionSchema}
      submitLabel="Delete account"
      submitVariant="danger"
      needsConnection
      onSubmit={values => deleteAccount(values)}
      onClose={onClose}
    >
      <Notice
        variant="warning"
        title="This can’t be undone."
        message={describeLoss(company.name, members?.length)}
      />
      <PasswordField />
    </FormSheet>
  );
};

export default DeleteAccountSheet;
