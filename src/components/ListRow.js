import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fontScaleLimits, sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ListRow = ({
  title,
  subtitle,
  icon,
  leading = null,
  value,
  trailing = null,
  hasChevron = false,
  isDestructive = false,
  style,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  const isTextLarge = useWindowDimensions().fontScale > fontScaleLimits.chrome;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.content}>
        <View style={[styles.titles, isTextLarge && styles.wideTitles]}>
          <AppText
            variant={icon ? 'bodyLarge' : 'rowTitle'}
            color={isDestructive ? 'error' : 'text'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && <AppText color="textSecondary">{value}</AppText>}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.md,
  },
  // A wide value wraps under the title instead of squeezing it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexBasis: '42%', gap: spacing.xxs },
  wideTitles: { flexBasis: '65%' },
});

export default ListRow;
