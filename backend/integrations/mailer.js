import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 20_000;

const convertToSingleLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Whether the SMTP server refused this recipient or message for good. */
export const isPermanentRejection = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

export const createMailer = ({ smtpUrl, mailFrom }) => {
  const [{ address: fromAddress }] = parseAddresses(mailFrom);
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    /** `sender` gives the display name and Reply-To; the address is MAIL_FROM. */
    sendMail: ({ recipient, sender, subject, html, text }) => {
      const name = convertToSingleLine(sender.name);
      return transport.sendMail({
        from: { name, address: fromAddress },
        replyTo: sender.email ? { name, address: sender.email } : undefined,
        to: { name: '', address: recipient },
        subject: convertToSingleLine(subject),
        html,
        text,
        attachDataUrls: true,
      });
    },
  };
};
