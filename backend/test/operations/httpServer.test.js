import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createHttpServer } from '../../config/createHttpServer.js';

const createEchoApp = () => {
  const app = express();
  app.locals.label = 'turf';
  return app.get('/', (request, response) =>
    response.json({ ...request.query, label: request.app.locals.label }),
  );
};

test("keeps Express's request and response methods", async () => {
  const server = createHttpServer(createEchoApp());

  const { body } = await supertest(server).get('/?q=oak');

  expect(body).toEqual({ q: 'oak', label: 'turf' });
});

test('constructs a request with the prototype that Express assigns', async () => {
  const app = createEchoApp();
  let initialPrototype;
  const server = createHttpServer(app).prependListener('request', request => {
    initialPrototype = Object.getPrototypeOf(request);
  });

  await supertest(server).get('/');

  expect(initialPrototype === app.request).toBe(true);
});
