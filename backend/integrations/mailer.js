import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { ConfigurationError } from '../config/ConfigurationError.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;

/** Returns one line without `=?`, which starts an RFC 2047 encoded word. */
const sanitizeHeaderText = text =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replaceAll('=?', '= ?')
    .trim();

/** Whether the SMTP server refused this recipient or message for good. */
export const isPermanentRejection = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

export const createMailer = ({ smtpUrl, mailFrom }) => {
  const fromAddress = parseAddresses(mailFrom)[0]?.address;
  const fromDomain = fromAddress?.split('@')[1];
  if (!fromDomain) {
    throw new ConfigurationError(
      `MAIL_FROM must be an email address, received "${mailFrom}".`,
    );
  }
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    /**
     * `sender` gives the display name and Reply-To; the address is MAIL_FROM.
     * Attempts with one `id` share a Message-ID, which marks them as duplicates.
     */
    sendMail: ({ id, recipient, sender, subject, html, text }) => {
      const name = sanitizeHeaderText(sender.name);
      return transport.sendMail({
        messageId: id && `<${id}@${fromDomain}>`,
        from: { name, address: fromAddress },
        replyTo: sender.email ? { name, address: sender.email } : undefined,
        to: { name: '', address: recipient },
        subject: sanitizeHeaderText(subject),
        html,
        text,
        attachDataUrls: true,
      });
    },
  };
};
