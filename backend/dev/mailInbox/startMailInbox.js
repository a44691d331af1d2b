import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express from 'express';
import { startSmtpServer } from './startSmtpServer.js';

const MAXIMUM_MESSAGES = 2_000;

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

const createInboxApp = listMessages =>
  express()
    .get('/api/messages', (request, response) => {
      response.json(listMessages(request.query.to));
    })
    .get('/', (request, response) => {
      const messages = listMessages();
      const selected =
        messages.find(({ id }) => id === request.query.id) ?? messages[0];
      response.send(eta.render('inbox', { messages, selected }));
    });

/**
 * Starts an SMTP server that keeps mail in memory, and a page at `url` that
 * shows it. `GET /api/messages?to=ADDRESS` returns it as JSON, newest first.
 * @param {{ port?: number }} [options] The page's port; a free one by default.
 */
export const startMailInbox = async ({ port = 0 } = {}) => {
  let messages = [];
  let isAvailable = true;
  const listMessages = address =>
    messages.filter(
      ({ recipients }) => !address || recipients.includes(address),
    );

  const smtpServer = await startSmtpServer({
    isAvailable: () => isAvailable,
    onMessage: message => {
      messages = [message, ...messages].slice(0, MAXIMUM_MESSAGES);
    },
  });
  const httpServer = createInboxApp(listMessages).listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    smtpUrl: smtpServer.url,
    listMessages,
    /** Starts or ends a simulated SMTP outage. */
    setAvailable: value => {
      isAvailable = value;
    },
    close: async () => {
      httpServer.close().closeAllConnections();
      await smtpServer.close();
    },
  };
};
