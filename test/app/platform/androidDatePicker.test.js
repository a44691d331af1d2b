import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DatePicker from '../../../src/platform/datePicker/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: '2027-03-15',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

test('opens with the dates in the time zone of the device', () => {
  render(<DatePicker {...props} minimumDate="2027-03-01" />);

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 2, 15),
    minimumDate: new Date(2027, 2, 1),
    maximumDate: undefined,
  });
});

test.each([0, 23])('selects the local day of a result at hour %d', hour => {
  render(<DatePicker {...props} />);

  getDialogOptions().onValueChange({}, new Date(2027, 2, 20, hour, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-20');
});

test.each(['onDismiss', 'onError'])('reports %s as a dismissal', eventName => {
  render(<DatePicker {...props} />);

  getDialogOptions()[eventName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen when a callback changes', () => {
  render(<DatePicker {...props} />);

  screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<DatePicker {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
