import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/platform/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['playTap', 'impactLight'],
  ['playWarning', 'notificationWarning'],
])('%s triggers %s', (methodName, expectedType) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
