import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';

// On a small phone the illustration shrinks, so that the action stays in view.
const MAX_ILLUSTRATION_HEIGHT_FRACTION = 0.13;

const Illustration = ({ icon }) => {
  const { height } = useWindowDimensions();
  const size = Math.min(
    sizes.illustration,
    height * MAX_ILLUSTRATION_HEIGHT_FRACTION,
  );
  return <Avatar icon={icon} size={Math.round(size)} />;
};

const EmptyState = ({ icon, title, message, children = null }) => (
  <View style={styles.container}>
    <Illustration icon={icon} />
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
