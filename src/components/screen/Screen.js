import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import useIsTypingInShortWindow from '../../hooks/useIsTypingInShortWindow';
import BottomBar from './BottomBar';
import ContentColumn from './ContentColumn';
import GradientBackdrop from './GradientBackdrop';
import KeyboardSafeView from './KeyboardSafeView';
import { ScreenContext } from './ScreenContext';
import ScreenHeader from './ScreenHeader';
import ScrollArea from './ScrollArea';
import SyncBanner from './SyncBanner';

const Screen = ({
  title,
  subtitle,
  variant = 'detail',
  headerActions = null,
  headerContent = null,
  footer = null,
  hasOverlap = false,
  hasSyncBanner = true,
  isScrollable = true,
  onRefresh,
  onBack,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isHeaderHidden = useIsTypingInShortWindow() && !headerContent;
  const scrollOffset = useSharedValue(0);
  const overlap = hasOverlap ? sizes.headerOverlap : 0;
  const bottomInset = footer || variant === 'tab' ? 0 : insets.bottom;

  // The gradient retracts from behind the first card as the content scrolls.
  const backdropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get(), 0, overlap) }],
  }));

  const body = useMemo(
    () => ({
      contentPadding: {
        paddingTop: hasOverlap ? 0 : spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.xxl + bottomInset,
      },
      onScroll: event => scrollOffset.set(event.nativeEvent.contentOffset.y),
    }),
    [hasOverlap, bottomInset, scrollOffset],
  );

  return (
    <KeyboardSafeView style={styles.screen}>
      <View style={isHeaderHidden && styles.hidden}>
        <GradientBackdrop style={[{ bottom: -overlap }, backdropStyle]} />
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          variant={variant}
          actions={headerActions}
          onBack={onBack}
        >
          {headerContent}
        </ScreenHeader>
      </View>
      <ContentColumn style={styles.body}>
        {hasSyncBanner && (
          <SyncBanner
            style={hasOverlap ? styles.overlappingBanner : styles.banner}
          />
        )}
        {isScrollable ? (
          <ScrollArea
            contentStyle={body.contentPadding}
            onScroll={body.onScroll}
            onRefresh={onRefresh}
          >
            {children}
          </ScrollArea>
        ) : (
          <ScreenContext value={body}>{children}</ScreenContext>
        )}
      </ContentColumn>
      {Boolean(footer) && <BottomBar>{footer}</BottomBar>}
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
  body: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  overlappingBanner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

export default Screen;
