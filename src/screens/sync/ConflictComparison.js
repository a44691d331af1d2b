import { StyleSheet, View } from 'react-native';
import { AppText, Row, Stack } from '../../components';
import { radii, spacing, tones } from '../../constants/theme';
import { useCompany } from '../../store';
import { describeConflict } from './problemText';

// Longer values are stacked, since half a card would wrap them word by word.
const MAX_COLUMN_TEXT_LENGTH = 18;

const Side = ({ owner, text, tone, style }) => (
  <View
    accessible
    style={[styles.side, { backgroundColor: tone.background }, style]}
  >
    <AppText variant="captionStrong" color={tone.text}>
      {owner}
    </AppText>
    <AppText selectable>{text}</AppText>
  </View>
);

const ConflictComparison = ({ conflict }) => {
  const { label, mine, theirs } = describeConflict(
    conflict,
    useCompany().currency,
  );
  const isStacked =
    Math.max(mine.length, theirs.length) > MAX_COLUMN_TEXT_LENGTH;
  const Container = isStacked ? Stack : Row;
  const sideStyle = !isStacked && styles.column;

  return (
    <Stack gap={spacing.sm}>
      <AppText variant="label">{label}</AppText>
      <Container gap={spacing.sm} align="stretch">
        <Side
          owner="Theirs"
          text={theirs}
          tone={tones.neutral}
          style={sideStyle}
        />
        <Side owner="Mine" text={mine} tone={tones.tint} style={sideStyle} />
      </Container>
    </Stack>
  );
};

const styles = StyleSheet.create({
  side: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  column: { flex: 1 },
});

export default ConflictComparison;
