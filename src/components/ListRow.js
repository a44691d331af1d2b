import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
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
  titleLineCount = 2,
  style,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.titles}>
        <AppText
          variant={icon ? 'bodyLarge' : 'rowTitle'}
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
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
  titles: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '50%' },
});

export default ListRow;
