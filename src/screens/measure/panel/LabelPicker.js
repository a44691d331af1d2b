import { measurementSchema } from '../../../../backend/domain/clientSchemas';
import { ChipGroup, FormSheet, TextField } from '../../../components';
import useDisclosure from '../../../hooks/useDisclosure';
import { useEditorState } from '../EditorContext';
import useMeasureLayout from '../hooks/useMeasureLayout';
import { getLabelOptions, resolveTypedLabel } from './labelOptions';

const CUSTOM_OPTION = { value: '', label: 'Custom', icon: 'plus' };
const LABEL_SCHEMA = measurementSchema.pick(['label']);

const LabelPicker = ({ kind, value, onChange }) => {
  const shapes = useEditorState(state => state.shapes);
  const { isPanelCompact } = useMeasureLayout();
  const customSheet = useDisclosure();
  const options = getLabelOptions({ kind, shapes, currentLabel: value });

  return (
    <>
      <ChipGroup
        label="Service type"
        isScrollable={isPanelCompact}
        options={[...options, CUSTOM_OPTION]}
        value={value}
        onChange={label =>
          label === CUSTOM_OPTION.value ? customSheet.open() : onChange(label)
        }
      />
      <FormSheet
        isVisible={customSheet.isOpen}
        onClose={customSheet.close}
        title="Custom label"
        initialValues={{ label: '' }}
        schema={LABEL_SCHEMA}
        submitLabel="Use label"
        onSubmit={({ label }) => onChange(resolveTypedLabel(label, options))}
      >
        <TextField
          name="label"
          label="Label"
          placeholder={kind === 'area' ? 'Gravel' : 'Drain line'}
          hint="Shapes with the same label are totaled together."
          autoFocus
          returnKeyType="go"
        />
      </FormSheet>
    </>
  );
};

export default LabelPicker;
