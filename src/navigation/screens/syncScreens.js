import PendingChangesScreen from '../../screens/sync/PendingChangesScreen';

export default { PendingChanges: PendingChangesScreen };
