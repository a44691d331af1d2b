import { FactList, Screen } from '../../components';
import OwnerOnlyNotice from './OwnerOnlyNotice';

const ReadOnlySettings = ({ title, subject, facts, children = null }) => (
  <Screen title={title}>
    <OwnerOnlyNotice subject={subject} />
    <FactList facts={facts} />
    {children}
  </Screen>
);

export default ReadOnlySettings;
