import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import useBottomPadding from '../../hooks/useBottomPadding';
import useIsTypingInShortWindow from '../../hooks/useIsTypingInShortWindow';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';
import ScrollArea from '../screen/ScrollArea';

/** At full height the scrim is out of reach and the content scrolls, so it gains a close button and a footer rule. */
const SheetContent = ({
  title,
  headerAction = null,
  footer = null,
  maxHeight,
  onClose,
  children,
}) => {
  const paddingBottom = useBottomPadding(spacing.md);
  const isTitleHidden = useIsTypingInShortWindow();
  const [height, setHeight] = useState(0);
  const isFullHeight =
    maxHeight !== null && height >= maxHeight - sizes.hairline;

  return (
    <View
      style={{ maxHeight, paddingBottom }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {Boolean(title) && !isTitleHidden && (
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerAction}
          {isFullHeight && (
            <IconButton
              icon="close"
              label="Dismiss"
              onPress={() => onClose()}
            />
          )}
        </Row>
      )}
      <ScrollArea style={styles.scroller} contentStyle={styles.content}>
        {children}
      </ScrollArea>
      {Boolean(footer) && (
        <Row style={[styles.footer, isFullHeight && styles.dividedFooter]}>
          {footer}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingRight: spacing.md },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.transparent,
  },
  dividedFooter: { borderTopColor: colors.disabled },
});

export default SheetContent;
