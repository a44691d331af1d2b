import { Button } from '../../../components';
import { useIsOnline } from '../../../store';

const MAIN_ACTION_BY_STATUS = {
  draft: 'editDraft',
  accepted: 'openInvoice',
  declined: 'reviseProposal',
  expired: 'reviseProposal',
  replaced: 'openReplacement',
};

/** The next step for a proposal in `status`. `actions` come from `useProposalActions`. */
const ProposalFooter = ({ status, actions, onResend }) => {
  const isOnline = useIsOnline();
  const mainAction = actions[MAIN_ACTION_BY_STATUS[status]];
  const canRevise = isOnline || !actions.reviseProposal.needsConnection;

  return mainAction ? (
    <Button isWide {...mainAction} />
  ) : (
    <>
      {canRevise && <Button variant="tonal" {...actions.reviseProposal} />}
      <Button
        isWide
        label="Resend"
        icon="send"
        needsConnection
        onPress={onResend}
      />
    </>
  );
};

export default ProposalFooter;
