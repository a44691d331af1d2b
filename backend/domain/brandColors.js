const WHITE = '#FFFFFF';
const BLACK = '#000000';
const DARK_TEXT = '#111827';
const WCAG_AA_CONTRAST = 4.5;

const calculateLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns the WCAG contrast ratio, 1 to 21, of two `#RRGGBB` colors. */
export const calculateContrast = (firstColor, secondColor) => {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

/** Returns a text color with AA contrast on a `brandColor` background. */
export const getTextColorOnBrand = brandColor =>
  [WHITE, DARK_TEXT].find(
    color => calculateContrast(color, brandColor) >= WCAG_AA_CONTRAST,
  ) ?? BLACK;

/** Returns `brandColor` if it has AA contrast on white, else dark text. */
export const getBrandColorOnWhite = brandColor =>
  calculateContrast(brandColor, WHITE) >= WCAG_AA_CONTRAST
    ? brandColor
    : DARK_TEXT;
