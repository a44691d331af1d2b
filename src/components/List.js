import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import useRefreshControl from '../hooks/useRefreshControl';
import Stack from './Stack';
import { ScreenContext } from './screen/ScreenContext';

const getRecordId = record => record.id;

// New rows arrive at the top of most lists and must scroll into view.
const CONTENT_POSITION = { disabled: true };

/** The virtualized body of a `<Screen isScrollable={false}>`. */
const List = ({
  data,
  renderItem,
  variant = 'cards',
  header = null,
  footer = null,
  emptyState = null,
  onRefresh,
  isLoadingMore = false,
  ...listProps
}) => {
  const { contentPadding, onScroll } = useContext(ScreenContext);
  const refreshControl = useRefreshControl(onRefresh);
  const lastIndex = data.length - 1;

  const renderCell = useCallback(
    info =>
      variant === 'grouped' ? (
        <View
          style={[
            styles.groupedCell,
            info.index === 0 && styles.firstCell,
            info.index === lastIndex && styles.lastCell,
          ]}
        >
          <View style={info.index > 0 && styles.divided}>
            {renderItem(info)}
          </View>
        </View>
      ) : (
        <View style={styles.spaced}>{renderItem(info)}</View>
      ),
    [variant, renderItem, lastIndex],
  );

  return (
    <FlashList
      tabIndex={0}
      data={data}
      renderItem={renderCell}
      keyExtractor={getRecordId}
      ListHeaderComponent={
        header ? <Stack style={styles.spaced}>{header}</Stack> : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Stack style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.primary}
            />
          )}
          {footer}
        </Stack>
      }
      contentContainerStyle={[
        contentPadding,
        data.length === 0 && styles.empty,
      ]}
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  groupedCell: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstCell: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: sizes.hairline, borderTopColor: colors.divider },
  footer: { paddingTop: spacing.md },
  empty: { flexGrow: 1 },
});

export default List;
