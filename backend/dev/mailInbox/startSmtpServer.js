import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const createSmtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

const parseMessage = async (stream, { envelope }) => {
  const mail = await simpleParser(stream);
  return {
    id: randomUUID(),
    messageId: mail.messageId,
    receivedAt: new Date().toISOString(),
    recipients: envelope.rcptTo.map(({ address }) => address),
    from: mail.from?.value[0],
    replyTo: mail.replyTo?.value[0],
    subject: mail.subject,
    text: mail.text,
    html: mail.html,
    attachmentTypes: mail.attachments.map(({ contentType }) => contentType),
    links: mail.text?.match(/https?:\/\/\S+/g) ?? [],
  };
};

/**
 * Listens on a free loopback port. It refuses addresses that start with
 * `bounce`, and every connection while `isAvailable()` is false.
 */
export const startSmtpServer = async ({ isAvailable, onMessage }) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) =>
      callback(isAvailable() ? null : createSmtpError(421, 'Unavailable')),
    onRcptTo: ({ address }, session, callback) =>
      callback(
        address.startsWith('bounce')
          ? createSmtpError(550, 'No such mailbox')
          : null,
      ),
    onData: callbackify(async (stream, session) => {
      onMessage(await parseMessage(stream, session));
    }),
  });
  smtpServer.on('error', error => console.warn(`Mail inbox: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
