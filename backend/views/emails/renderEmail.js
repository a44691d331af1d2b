import { buildBrandView } from '../brandView.js';
import { renderView } from '../renderView.js';

/**
 * @typedef {object} EmailContent Plain text throughout. `imageUrl` and
 *   `action.path` are relative to PUBLIC_URL.
 * @property {string} subject
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {string} [imageUrl]
 * @property {{ label: string, value: string }} [highlight] Shown large.
 * @property {{ label: string, value?: string }[]} [facts] A fact with no value
 *   is left out.
 * @property {{ label: string, path: string }} [action]
 */

const formatPlainText = view =>
  [
    view.heading,
    ...view.paragraphs,
    [view.highlight, ...view.facts]
      .filter(Boolean)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    view.action && `${view.action.label}: ${view.actionUrl}`,
    [view.brand.name, ...view.contactLines].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');

/**
 * Returns the argument of the mailer's `sendMail`. The images are embedded,
 * since many mail clients block remote ones.
 * @param {{ recipient: string, sender: object, content: EmailContent }} email
 */
export const renderEmail = async (
  { config, mediaStore },
  { recipient, sender, content },
) => {
  const logoUrl = await mediaStore.readDataUrl(sender.logoUrl);
  const view = {
    ...content,
    brand: buildBrandView({ ...sender, logoUrl }),
    paragraphs: content.paragraphs ?? [],
    facts: (content.facts ?? []).filter(({ value }) => value),
    imageUrl: await mediaStore.readDataUrl(content.imageUrl),
    actionUrl: content.action && `${config.publicUrl}${content.action.path}`,
    contactLines: [sender.address, sender.phone, sender.email]
      .filter(Boolean)
      .flatMap(text => text.split('\n')),
  };
  return {
    recipient,
    sender,
    subject: content.subject,
    html: renderView('emails/email', view),
    text: formatPlainText(view),
  };
};
