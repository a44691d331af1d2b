import { isPlainObject, mapValues } from 'es-toolkit';
import { cloneDeep, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createOwner, createUser } from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { OPERATIONS, resolveReference } from './operations.js';
import { createSampleRequest, sendSampleRequest } from './sampleRequests.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 4);

const TEXT_VALUES = [
  '',
  ' ',
  '\u0000',
  '%',
  '..',
  '-1',
  '1e400',
  'null',
  '__proto__',
  'constructor',
  "';--",
  '?',
  'a\r\nb',
  'x'.repeat(3_000),
  '0000-00-00',
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2016-12-31T23:59:60Z',
  '00000000-0000-0000-0000-000000000000',
  'urn:uuid:00000000-0000-0000-0000-000000000000',
];

const JSON_VALUES = [
  ...TEXT_VALUES,
  '\ud800',
  undefined,
  null,
  true,
  0,
  -1,
  0.000001,
  1e-300,
  2 ** 31,
  999_999_999.99,
  1e308,
  [],
  [null],
  [[]],
  [[[]]],
  {},
  { type: 'Polygon' },
  { toString: 1 },
];

// Every object inherits these names, which code can mistake for its own.
const INHERITED_NAMES = ['__proto__', 'constructor', 'toString'];

const server = setUpTestServer();

/** Returns `path` and the path of everything that its schema nests. */
const listFieldPaths = (schemaOrReference, path) => {
  const {
    properties = {},
    items,
    oneOf = [],
  } = resolveReference(schemaOrReference);
  return [
    path,
    ...Object.entries(properties).flatMap(([name, schema]) =>
      listFieldPaths(schema, `${path}.${name}`),
    ),
    ...(items ? listFieldPaths(items, `${path}[0]`) : []),
    ...oneOf.flatMap(schema => listFieldPaths(schema, path)),
  ];
};

const listTargets = ({ parameters, requestBody }) => [
  ...parameters
    .filter(parameter => parameter.in !== 'header')
    .map(({ in: location, name }) => ({
      path: `${location === 'path' ? 'params' : 'query'}.${name}`,
      values: TEXT_VALUES,
    })),
  ...Object.entries(requestBody?.content ?? {}).flatMap(
    ([contentType, { schema }]) =>
      (contentType === 'multipart/form-data'
        ? ['body']
        : listFieldPaths(schema, 'body')
      ).map(path => ({
        path,
        values:
          contentType === 'application/json' && path !== 'body'
            ? JSON_VALUES
            : TEXT_VALUES,
      })),
  ),
];

const generateMutations = operation =>
  listTargets(operation).flatMap(({ path, values }, index) => {
    const length = Math.min(RUNS_PER_FIELD, values.length);
    const [sampledValues] = fc.sample(
      fc.shuffledSubarray(values, { minLength: length, maxLength: length }),
      { seed: SEED * 1_000 + index, numRuns: 1, unbiased: true },
    );
    return sampledValues.map(value => ({ path, value }));
  });

/** Returns a sample request and a user for whom it passes the access checks. */
const prepareRequest = async (owner, operation) => ({
  sample: await createSampleRequest(owner, operation),
  sender: operation.isJoining ? await createUser(server) : owner,
});

// A sample that is refused early would keep its mutations from the later code.
test.each(OPERATIONS.filter(({ method }) => method === 'put'))(
  '$operationId accepts the unchanged sample',
  async operation => {
    const { sample, sender } = await prepareRequest(
      await createOwner(server),
      operation,
    );

    expect((await sendSampleRequest(sender, sample)).status).toBe(200);
  },
);

test.each(OPERATIONS.filter(operation => listTargets(operation).length > 0))(
  '$operationId answers no malformed field with 500',
  async operation => {
    const owner = await createOwner(server);
    let request = await prepareRequest(owner, operation);
    const failedMutations = [];

    for (const mutation of generateMutations(operation)) {
      const response = await sendSampleRequest(
        request.sender,
        set(cloneDeep(request.sample), mutation.path, mutation.value),
      );
      if (response.status === 500) {
        failedMutations.push(mutation);
      }
      if (response.status < 400 && operation.method !== 'get') {
        request = await prepareRequest(owner, operation);
      }
    }

    expect(failedMutations).toEqual([]);
  },
);

/** Returns a copy in which every object also has `name` as a key. */
const addKey = (value, name) => {
  if (Array.isArray(value)) {
    return value.map(element => addKey(element, name));
  }
  return isPlainObject(value)
    ? { ...mapValues(value, child => addKey(child, name)), [name]: 'x' }
    : value;
};

// As text, because supertest misreads an object that has these keys.
const BODY_SERIALIZERS = {
  'application/json': JSON.stringify,
  'application/x-www-form-urlencoded': body =>
    String(new URLSearchParams(body)),
};

test.each(
  OPERATIONS.filter(({ requestBody }) =>
    Object.keys(BODY_SERIALIZERS).some(type => requestBody?.content[type]),
  ),
)('$operationId answers no undeclared field with 500', async operation => {
  const owner = await createOwner(server);
  const statuses = [];

  for (const name of INHERITED_NAMES) {
    const { sample, sender } = await prepareRequest(owner, operation);
    const body = BODY_SERIALIZERS[sample.contentType](
      addKey(sample.body, name),
    );
    statuses.push(
      (await sendSampleRequest(sender, { ...sample, body })).status,
    );
  }

  expect(statuses).not.toContain(500);
});
