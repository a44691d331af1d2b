import FormSheet from '../sheets/FormSheet';
import useValueAtOpening from './useValueAtOpening';

/**
 * A FormSheet for some fields of `draft`. It calls `onSave(fields, { base })`,
 * so that a teammate's edit that synced meanwhile is merged, not overwritten.
 */
const DraftFormSheet = ({ draft, isVisible, onSave, ...sheetProps }) => {
  const [base] = useValueAtOpening(draft, isVisible);
  return (
    <FormSheet
      isVisible={isVisible}
      submitLabel="Done"
      onSubmit={fields => onSave(fields, { base })}
      {...sheetProps}
    />
  );
};

export default DraftFormSheet;
