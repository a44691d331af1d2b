import useDisclosure from '../../hooks/useDisclosure';
import IconButton from '../IconButton';
import ActionSheet from './ActionSheet';

const OverflowMenu = ({
  title,
  actions,
  label = 'More actions',
  variant = 'header',
}) => {
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label}
        variant={variant}
        onPress={menu.open}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={actions}
      />
    </>
  );
};

export default OverflowMenu;
