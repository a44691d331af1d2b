import { act, fireEvent, screen } from '@testing-library/react-native';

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
