import { buildBrandView, YARDMARK_BRAND } from './brandView.js';
import { renderView } from './renderView.js';

/** @param {{ tone: 'success' | 'neutral' | 'warning', title: string, text: string, action?: { label: string, url: string } }} message */
export const renderMessagePage = message =>
  renderView('pages/message', {
    ...message,
    brand: buildBrandView(YARDMARK_BRAND),
  });

/** @param {string} [error] Shown under the field. */
export const renderPasswordResetPage = error =>
  renderView('pages/resetPassword', {
    brand: buildBrandView(YARDMARK_BRAND),
    title: 'Choose a new password',
    error,
  });
