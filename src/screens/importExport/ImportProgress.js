import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Card, ProgressBar, Row, Stack } from '../../components';
import { colors, spacing } from '../../constants/theme';

/** The bar shows the upload. The server reports no progress after that. */
const ImportProgress = ({ uploadedFraction, processingLabel, hint }) => {
  const isUploading = uploadedFraction < 1;
  const label = isUploading ? 'Uploading your file…' : processingLabel;
  return (
    <Card>
      <Stack gap={spacing.md}>
        <Row gap={spacing.md}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText
            variant="rowTitle"
            accessibilityLiveRegion="polite"
            style={styles.label}
          >
            {label}
          </AppText>
        </Row>
        {isUploading && (
          <ProgressBar label={label} fraction={uploadedFraction} />
        )}
        <AppText color="textSecondary">{hint}</AppText>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default ImportProgress;
