import { StyleSheet, View } from 'react-native';
import { getTextColorOnBrand } from '../../../../backend/domain/brandColors';
import { AppText, CompanyLogo, Row } from '../../../components';
import { radii, shadows, spacing } from '../../../constants/theme';

const BrandPreview = ({ company }) => {
  const textColor = getTextColorOnBrand(company.brandColor);
  return (
    <Row style={[styles.banner, { backgroundColor: company.brandColor }]}>
      <CompanyLogo company={company} variant="onBrand" />
      <View style={styles.texts}>
        <AppText isBold variant="rowTitle" color={textColor}>
          {company.name}
        </AppText>
        <AppText variant="caption" color={textColor}>
          How clients see your documents
        </AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card, ...shadows.card },
  texts: { flex: 1 },
});

export default BrandPreview;
