import { startMailInbox } from './mailInbox/startMailInbox.js';

/**
 * Starts the local stand-ins for the outside services.
 * @returns `environment` and `dependencyOptions` point the server's real
 *   clients at them.
 */
export const startStandIns = async ({ ports = {} }) => {
  const inbox = await startMailInbox({ port: ports.inbox });
  return {
    inbox,
    environment: {
      SIGNING_SECRET: 'development-signing-secret',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'documents@yardmark.test',
    },
    dependencyOptions: {},
    close: async () => {
      await inbox.close();
    },
  };
};
