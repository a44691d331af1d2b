import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Stack } from '../../components';
import ContentColumn from '../../components/screen/ContentColumn';
import GradientBackdrop from '../../components/screen/GradientBackdrop';
import KeyboardSafeView from '../../components/screen/KeyboardSafeView';
import ScrollArea from '../../components/screen/ScrollArea';
import { colors, sizes, spacing } from '../../constants/theme';
import AppMark from './AppMark';

const COMPACT_WINDOW_HEIGHT = 700;
const CARD_OVERLAP = sizes.field;

/** The app's mark and a headline, above content whose first card overlaps them. */
const WelcomeFrame = ({ title, message, variant = 'tall', children }) => {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = variant === 'compact' || height < COMPACT_WINDOW_HEIGHT;

  return (
    <KeyboardSafeView style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollArea contentStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
        <View>
          <GradientBackdrop isVertical style={styles.backdrop} />
          <ContentColumn>
            <View style={[styles.hero, isCompact && styles.compactHero]}>
              <AppMark size={isCompact ? sizes.thumbnail : sizes.appMark} />
              <Stack
                gap={spacing.xxs}
                style={isCompact ? styles.compactHeadline : styles.headline}
              >
                <AppText
                  role="heading"
                  variant={isCompact ? 'title' : 'display'}
                  color="onPrimary"
                >
                  {title}
                </AppText>
                <AppText
                  variant={isCompact ? 'body' : 'bodyLarge'}
                  color="onPrimaryMuted"
                >
                  {message}
                </AppText>
              </Stack>
            </View>
          </ContentColumn>
        </View>
        <ContentColumn>
          <Stack style={styles.content}>{children}</Stack>
        </ContentColumn>
      </ScrollArea>
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.primary },
  backdrop: { bottom: -CARD_OVERLAP - spacing.md },
  hero: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: sizes.thumbnail,
    paddingBottom: spacing.xxxl,
  },
  compactHero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  headline: { maxWidth: '78%' },
  compactHeadline: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});

export default WelcomeFrame;
