import useAsyncAction from '../../hooks/useAsyncAction';
import useDisclosure from '../../hooks/useDisclosure';
import IconButton from '../IconButton';
import ActionSheet from './ActionSheet';

/** The button shows a spinner while an async action is pending. */
const OverflowMenu = ({
  title,
  actions,
  label = 'More actions',
  variant = 'header',
}) => {
  const menu = useDisclosure();
  const { runAction, isWorking } = useAsyncAction(action => action.onPress());
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        isWorking={isWorking}
        onPress={menu.open}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={actions}
        onSelect={runAction}
      />
    </>
  );
};

export default OverflowMenu;
