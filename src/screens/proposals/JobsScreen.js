import { EmptyState, Screen } from '../../components';

const JobsScreen = () => (
  <Screen variant="tab" title="Jobs">
    <EmptyState
      icon="clipboard-text"
      message="No estimates yet — start one from a client."
    />
  </Screen>
);

export default JobsScreen;
