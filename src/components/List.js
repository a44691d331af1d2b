import { useContext, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { colors, spacing } from '../constants/theme';
import useRefreshControl from '../hooks/useRefreshControl';
import ListCell from './ListCell';
import Stack from './Stack';
import { ScreenContext } from './screen/ScreenContext';

const getRecordId = record => record.id;

const getIndexKey = (record, index) => String(index);

// In list heights. Every keystroke of a search renders the whole window.
const SCROLLING_WINDOW_SIZE = 7;
const TYPING_WINDOW_SIZE = 1;

/**
 * The virtualized body of a `<Screen isScrollable={false}>`. It is not a
 * FlashList, whose version 2.3 throws when its data shrinks during a layout.
 *
 * A list with a `query` scrolls to its top when that changes. It reuses its rows
 * for the new matches, so they must not hold state.
 */
const List = ({
  data,
  renderItem,
  variant = 'cards',
  query,
  header = null,
  footer = null,
  emptyState = null,
  onRefresh,
  isLoadingMore = false,
  onEndReached,
}) => {
  const { contentPadding, onScroll } = useContext(ScreenContext);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef(null);
  const [scrolledQuery, setScrolledQuery] = useState(null);
  const isTyping = Boolean(query) && query !== scrolledQuery;

  const handleScroll = event => {
    onScroll(event);
    if (isTyping && event.nativeEvent.contentOffset.y > 0) {
      setScrolledQuery(query);
    }
  };

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={data}
      renderItem={({ item, index }) => (
        <ListCell
          item={item}
          renderItem={renderItem}
          variant={variant}
          isFirst={index === 0}
          isLast={index === data.length - 1}
        />
      )}
      keyExtractor={query === undefined ? getRecordId : getIndexKey}
      windowSize={isTyping ? TYPING_WINDOW_SIZE : SCROLLING_WINDOW_SIZE}
      ListHeaderComponent={
        header ? <Stack style={styles.header}>{header}</Stack> : null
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
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  empty: { flexGrow: 1 },
});

export default List;
