import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  getBrandColorOnWhite,
  getTextColorOnBrand,
} from '../../backend/domain/brandColors';
import { getInitials } from '../../backend/domain/initials';
import { colors, radii, sizes } from '../constants/theme';
import { useApi } from '../store';
import AppText from './AppText';

/** Shows the company's initials without a logo. `onBrand` suits a brand-colored background. */
const CompanyLogo = ({ company, size = sizes.logo, variant = 'onCard' }) => {
  const api = useApi();
  const [failedUrl, setFailedUrl] = useState(null);
  const { name, logoUrl, brandColor } = company;
  const hasLogo = Boolean(logoUrl) && logoUrl !== failedUrl;
  const isWhite = hasLogo || variant === 'onBrand';

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor: isWhite ? colors.card : brandColor,
        },
        hasLogo && styles.outlined,
      ]}
    >
      {hasLogo ? (
        <Image
          source={{ uri: api.resolveUrl(logoUrl) }}
          resizeMode="contain"
          onError={() => setFailedUrl(logoUrl)}
          style={styles.image}
        />
      ) : (
        <AppText
          isBold
          variant={size >= sizes.logo ? 'heading' : 'rowTitle'}
          color={
            isWhite
              ? getBrandColorOnWhite(brandColor)
              : getTextColorOnBrand(brandColor)
          }
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  outlined: { borderWidth: sizes.hairline, borderColor: colors.divider },
  image: { width: '100%', height: '100%' },
});

export default CompanyLogo;
