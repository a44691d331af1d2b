import {
  getBrandColorOnWhite,
  getTextColorOnBrand,
} from '../domain/brandColors.js';
import { getInitials } from '../domain/initials.js';

/** Stands for the company on pages and emails that belong to none. */
export const YARDMARK_BRAND = { name: 'Yardmark', brandColor: '#047857' };

export const buildBrandView = company => ({
  name: company.name,
  email: company.email,
  phone: company.phone,
  phoneUrl: company.phone && `tel:${company.phone.replace(/[^\d+]/g, '')}`,
  address: company.address,
  logoUrl: company.logoUrl,
  monogram: getInitials(company.name),
  color: company.brandColor,
  textColor: getTextColorOnBrand(company.brandColor),
  accentColor: getBrandColorOnWhite(company.brandColor),
});
