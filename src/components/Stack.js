import { View } from 'react-native';
import { spacing } from '../constants/theme';

const Stack = ({ gap = spacing.md, align, style, ...viewProps }) => (
  <View style={[{ gap, alignItems: align }, style]} {...viewProps} />
);

export default Stack;
