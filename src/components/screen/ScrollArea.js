import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import useRefreshControl from '../../hooks/useRefreshControl';
import { calculateRevealOffset } from '../../utils/scrolling';

/** Gives `revealView(viewRef)`, which scrolls a descendant into the viewport. */
export const RevealContext = createContext(() => {});

const ScrollArea = ({ contentStyle, style, onRefresh, onScroll, children }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const lastRevealed = useRef(null);
  const isMotionReduced = useReducedMotion();
  const refreshControl = useRefreshControl(onRefresh);

  const revealView = useCallback(
    viewRef => {
      lastRevealed.current = viewRef;
      viewRef.current?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = calculateRevealOffset({
            top,
            height,
            viewport: viewport.current,
            margin: spacing.lg,
          });
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        },
      );
    },
    [isMotionReduced],
  );

  const revealLastView = useCallback(() => {
    if (lastRevealed.current) {
      revealView(lastRevealed.current);
    }
  }, [revealView]);

  // iOS reports the layout before the native view has shrunk, and clamps that scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealLastView,
    );
    return () => subscription.remove();
  }, [revealLastView]);

  // The keyboard shrinks the viewport after the focus event, so reveal again.
  const handleLayout = ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk) {
      revealLastView();
    }
  };

  const handleScroll = event => {
    viewport.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      style={style}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={Boolean(onRefresh)}
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});

export default ScrollArea;
