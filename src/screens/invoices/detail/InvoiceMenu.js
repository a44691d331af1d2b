import { OverflowMenu } from '../../../components';
import { useRecord } from '../../../store';

const InvoiceMenu = ({ invoice, actions }) => {
  const client = useRecord('clients', invoice.clientId);
  const proposal = useRecord('proposals', invoice.proposalId);
  const isVoid = Boolean(invoice.voidedAt);
  const menuActions = [
    !isVoid && actions.sharePayLink,
    proposal && actions.openProposal,
    client && !client.deletedAt && actions.openClient,
    !isVoid && invoice.number && actions.voidInvoice,
  ].filter(Boolean);

  return menuActions.length > 0 ? <OverflowMenu actions={menuActions} /> : null;
};

export default InvoiceMenu;
