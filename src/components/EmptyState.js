import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';

const EmptyState = ({ icon, title, message, children = null }) => (
  <View style={styles.container}>
    <Avatar icon={icon} size={sizes.illustration} />
    {Boolean(title) && (
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    )}
    {Boolean(message) && (
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        {message}
      </AppText>
    )}
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.lg },
  actions: {
    minWidth: '68%',
    maxWidth: '100%',
    gap: spacing.xs,
    marginTop: spacing.lg,
  },
});

export default EmptyState;
