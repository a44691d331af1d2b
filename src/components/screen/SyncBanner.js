import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatCount } from '../../../backend/domain/formatting';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import { useSyncStatus } from '../../store';
import Notice from '../Notice';
import Touchable from '../Touchable';

const getNoticeProps = ({
  isOnline,
  pendingCount,
  problemCount,
  syncError,
}) => {
  if (problemCount > 0) {
    return {
      variant: 'error',
      title: `${formatCount(problemCount, 'change needs', 'changes need')} your attention.`,
      message: 'Tap to review.',
    };
  }
  const savedMessage = `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`;
  if (!isOnline) {
    return {
      variant: 'warning',
      icon: 'cloud-off-outline',
      title: 'Offline.',
      message: pendingCount > 0 ? savedMessage : 'You can keep working.',
    };
  }
  if (syncError && pendingCount > 0) {
    return {
      variant: 'warning',
      icon: 'cloud-alert-outline',
      title: 'Not synced yet.',
      message: savedMessage,
    };
  }
  return null;
};

/** Hidden while the keyboard is open, to leave room for the focused field. */
const SyncBanner = ({ style }) => {
  const navigation = useNavigation();
  const noticeProps = getNoticeProps(useSyncStatus());
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    noticeProps &&
    !isKeyboardVisible && (
      <Touchable
        label={`${noticeProps.title} ${noticeProps.message}`}
        accessibilityHint="Opens the list of pending changes"
        onPress={() => navigation.navigate('PendingChanges')}
        style={style}
      >
        <Notice {...noticeProps} />
      </Touchable>
    )
  );
};

export default memo(SyncBanner);
