import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';

const DialogAction = ({ label, color, onPress }) => (
  <Touchable onPress={onPress} style={styles.action}>
    <AppText variant="rowTitle" color={color}>
      {label}
    </AppText>
  </Touchable>
);

/** A modal, so that it can open above a bottom sheet. */
const DatePickerDialog = ({ children, onConfirm, onDismiss }) => (
  <Modal
    transparent
    animationType="fade"
    supportedOrientations={['portrait', 'landscape']}
    aria-label="Choose a date"
    onRequestClose={onDismiss}
  >
    <View style={styles.container}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.backdrop}
      />
      <View style={styles.card} onAccessibilityEscape={onDismiss}>
        <ScrollView alwaysBounceVertical={false} style={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <DialogAction
            label="Cancel"
            color="textSecondary"
            onPress={onDismiss}
          />
          <DialogAction label="Done" color="primary" onPress={onConfirm} />
        </View>
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    opacity: opacities.scrim,
  },
  card: {
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 0 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.divider,
  },
  action: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
});

export default DatePickerDialog;
