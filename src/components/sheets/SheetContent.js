import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import useBottomPadding from '../../hooks/useBottomPadding';
import AppText from '../AppText';
import Row from '../Row';
import ScrollArea from '../screen/ScrollArea';

const SheetContent = ({
  title,
  headerAction = null,
  footer = null,
  maxHeight,
  children,
}) => {
  const paddingBottom = useBottomPadding(spacing.md);
  return (
    <View style={{ maxHeight, paddingBottom }}>
      {Boolean(title) && (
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
        </Row>
      )}
      <ScrollArea style={styles.scroller} contentStyle={styles.content}>
        {children}
      </ScrollArea>
      {Boolean(footer) && <Row style={styles.footer}>{footer}</Row>}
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
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default SheetContent;
