import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of read-only `{ label, value }` pairs. */
const FactList = ({ facts }) => (
  <Card variant="rows">
    {facts.map(({ label, value }) => (
      <View key={label} style={styles.fact}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable color={value ? 'text' : 'textMuted'}>
          {value || 'Not set'}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  fact: { gap: spacing.xxs, paddingVertical: spacing.md },
});

export default FactList;
