import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for an enabled control with the accessible `name`, and presses it. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = name => pressControl('button', name);

/** Waits for the input with the accessible `label`, and replaces its text. */
export const fillField = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(input, 'focus');
    fireEvent.changeText(input, text);
  });
};

export const setConnected = (platform, isConnected) =>
  act(async () => platform.network.setConnected(isConnected));

/** Picks an option of the SelectField with `label`, which on iOS first expands its wheel. */
export const selectOption = async (label, optionLabel) => {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label}, `));
  }
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(picker => picker.props.accessibilityLabel === label);
  const index = props.children.findIndex(
    item => item.props.label === optionLabel,
  );
  await act(async () =>
    props.onValueChange(props.children[index].props.value, index),
  );
};
