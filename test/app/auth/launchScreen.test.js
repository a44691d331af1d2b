import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import LaunchScreen from '../../../src/screens/auth/LaunchScreen';

test('draws the icon at its size on the native launch screen', () => {
  render(<LaunchScreen />);

  const { width } = screen.UNSAFE_getByType(Svg).props;

  expect(
    readFileSync('ios/Yardmark/LaunchScreen.storyboard', 'utf8'),
  ).toContain(`<image name="LaunchIcon" width="${width}"`);
});
