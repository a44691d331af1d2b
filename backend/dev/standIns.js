import { startCardProcessor } from './cardProcessor/startCardProcessor.js';
import { startMailInbox } from './mailInbox/startMailInbox.js';

/**
 * Starts the local stand-ins for the outside services.
 * @returns `environment` and `dependencyOptions` point the server's real
 *   clients at them.
 */
export const startStandIns = async ({
  serverUrl,
  dataDirectory,
  ports = {},
}) => {
  const inbox = await startMailInbox({ port: ports.inbox });
  const cardProcessor = await startCardProcessor({
    serverUrl,
    dataDirectory,
    port: ports.cardProcessor,
  });
  return {
    inbox,
    cardProcessor,
    environment: {
      ...cardProcessor.environment,
      SIGNING_SECRET: 'development-signing-secret',
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'documents@yardmark.test',
    },
    dependencyOptions: { stripeEndpoint: cardProcessor.endpoint },
    close: async () => {
      await inbox.close();
      await cardProcessor.close();
    },
  };
};
