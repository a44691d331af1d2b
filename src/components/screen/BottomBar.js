import { StyleSheet, View } from 'react-native';
import {
  colors,
  fontScaleLimits,
  radii,
  shadows,
  spacing,
} from '../../constants/theme';
import useBottomPadding from '../../hooks/useBottomPadding';
import Row from '../Row';
import { FontScaleLimitContext } from '../AppText';
import ContentColumn from './ContentColumn';

const BottomBar = ({
  minimumPadding = spacing.md,
  style,
  children,
  ...rowProps
}) => {
  const paddingBottom = useBottomPadding(minimumPadding);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ContentColumn>
        <Row style={[styles.content, style]} {...rowProps}>
          <FontScaleLimitContext value={fontScaleLimits.largeText}>
            {children}
          </FontScaleLimitContext>
        </Row>
      </ContentColumn>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.bar,
  },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});

export default BottomBar;
