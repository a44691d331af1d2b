import { inviteSchema } from '../../../../backend/domain/accountSchemas';
import { ChipField, EmailField, FormSheet } from '../../../components';
import { useApi } from '../../../store';
import { ROLES } from './roles';

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { label }]) => ({
  value,
  label,
}));

const InviteFormSheet = ({ isVisible, onClose, onCreated }) => {
  const api = useApi();
  return (
    <FormSheet
      isVisible={isVisible}
      title="Invite a teammate"
      initialValues={{ role: 'estimator', email: '' }}
      schema={inviteSchema}
      submitLabel={values =>
        values.email.trim() ? 'Send invite' : 'Get a code'
      }
      needsConnection
      onSubmit={async values => onCreated(await api.createInvite(values))}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <ChipField
            name="role"
            label="Role"
            options={ROLE_OPTIONS}
            hint={ROLES[values.role].description}
          />
          <EmailField
            label="Email (optional)"
            icon="email-outline"
            hint="Leave it blank to pass the code on yourself."
            returnKeyType="send"
          />
        </>
      )}
    </FormSheet>
  );
};

export default InviteFormSheet;
