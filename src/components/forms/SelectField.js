import { Picker } from '@react-native-picker/picker';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { colors, sizes, typography } from '../../constants/theme';
import useDisclosure from '../../hooks/useDisclosure';
import FieldFrame from './FieldFrame';
import InputOutline from './InputOutline';
import PickerButton from './PickerButton';
import useFormField from './useFormField';

/** On iOS the picker is a wheel, which expands under the field; on Android it is a dropdown. */
const SelectField = ({ name, label, hint, options, onChange, style }) => {
  const field = useFormField(name);
  const wheel = useDisclosure();
  const isWheel = Platform.OS === 'ios';

  const selectOption = (_value, index) => {
    field.setValue(options[index].value);
    onChange?.(options[index].value);
  };

  const openWheel = () => {
    Keyboard.dismiss();
    wheel.open();
  };

  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={field.value}
      onValueChange={selectOption}
      dropdownIconColor={colors.textMuted}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      hint={hint}
      error={field.error}
      style={style}
    >
      {isWheel ? (
        <PickerButton
          label={label}
          text={options.find(option => option.value === field.value)?.label}
          icon={wheel.isOpen ? 'chevron-up' : 'chevron-down'}
          hasError={Boolean(field.error)}
          onPress={wheel.isOpen ? wheel.close : openWheel}
        />
      ) : (
        <InputOutline hasError={Boolean(field.error)}>{picker}</InputOutline>
      )}
      {wheel.isOpen && <View onLayout={field.revealField}>{picker}</View>}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    backgroundColor: colors.transparent,
    color: colors.text,
    fontSize: typography.bodyLarge.fontSize,
  },
  wheelItem: { color: colors.text },
});

export default SelectField;
