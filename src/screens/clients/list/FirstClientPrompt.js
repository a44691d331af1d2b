import { EmptyState } from '../../../components';

const FirstClientPrompt = ({ children = null }) => (
  <EmptyState
    icon="home-account"
    title="Add your first client"
    message="Enter a name and an address, and you can measure the property right away."
  >
    {children}
  </EmptyState>
);

export default FirstClientPrompt;
