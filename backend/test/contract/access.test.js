import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import routes from '../../routes/index.js';
import {
  createEstimator,
  createOwner,
  createUser,
} from '../support/accounts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { OPERATIONS, resolveReference } from './operations.js';
import {
  createSampleRecord,
  createSampleRequest,
  sendSampleRequest,
} from './sampleRequests.js';

const server = setUpTestServer();
let owner;
let estimator;
let otherOwner;
let newUser;

beforeAll(async () => {
  owner = await createOwner(server);
  estimator = await createEstimator(owner);
  otherOwner = await createOwner(server);
  newUser = await createUser(server);
});

const selectOperations = (predicate = () => true) =>
  OPERATIONS.filter(operation => !operation.isPublic && predicate(operation));

const listRoutes = router =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods)
        .filter(method => method !== '_all')
        .map(method => `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`);
    }
    return handle.stack ? listRoutes(handle) : [];
  });

test('the routes are exactly the operations in openapi.yaml', () => {
  expect(uniq(listRoutes(routes)).sort()).toEqual(
    OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

describe('with no token', () => {
  test.each(selectOperations())('$operationId answers 401', async operation => {
    const sample = await createSampleRequest(owner, operation);

    expect((await sendSampleRequest({ server }, sample)).status).toBe(401);
  });
});

describe('with no company', () => {
  test.each(
    selectOperations(
      ({ tags, isJoining }) => !tags.includes('Account') && !isJoining,
    ),
  )('$operationId answers 403', async operation => {
    const sample = await createSampleRequest(owner, operation);

    expect((await sendSampleRequest(newUser, sample)).status).toBe(403);
  });
});

describe('as an estimator', () => {
  test.each(selectOperations(({ isOwnerOnly }) => isOwnerOnly))(
    '$operationId answers 403',
    async operation => {
      const sample = await createSampleRequest(owner, operation);

      expect((await sendSampleRequest(estimator, sample)).status).toBe(403);
    },
  );

  // Signing out would end the session that the other cases share.
  test.each(
    selectOperations(
      ({ isOwnerOnly, operationId }) =>
        !isOwnerOnly && operationId !== 'signOut',
    ),
  )('$operationId is allowed', async operation => {
    const sample = await createSampleRequest(owner, operation);

    const { status } = await sendSampleRequest(estimator, sample);

    expect(status).toBeOneOf([200, 201, 204, 409, 422]);
  });
});

describe('as another company', () => {
  const getBodyProperties = ({ requestBody }) => {
    const schema = requestBody?.content['application/json']?.schema;
    return schema ? resolveReference(schema).properties : {};
  };

  const bodyReferences = selectOperations().flatMap(operation =>
    Object.entries(getBodyProperties(operation))
      .filter(([, schema]) => schema.format === 'uuid')
      .map(([field]) => ({ ...operation, field })),
  );

  const queryReferences = selectOperations().flatMap(operation =>
    operation.parameters
      .filter(
        parameter =>
          parameter.in === 'query' && parameter.schema.format === 'uuid',
      )
      .map(({ name }) => ({ ...operation, field: name })),
  );

  test.each(selectOperations(({ path }) => path.includes('{id}')))(
    '$operationId answers 404 to an id in the path',
    async operation => {
      const ownSample = await createSampleRequest(otherOwner, operation);
      const { params } = await createSampleRequest(owner, operation);

      const response = await sendSampleRequest(otherOwner, {
        ...ownSample,
        params,
      });

      expect(response.status).toBe(404);
    },
  );

  test.each(bodyReferences)(
    '$operationId answers 404 to an id in $field',
    async operation => {
      const ownSample = await createSampleRequest(otherOwner, operation);
      const { body } = await createSampleRequest(owner, operation);

      const response = await sendSampleRequest(otherOwner, {
        ...ownSample,
        params: { id: randomUUID() },
        body: {
          ...ownSample.body,
          [operation.field]: body[operation.field],
          version: undefined,
        },
      });

      expect(response.status).toBe(404);
    },
  );

  test.each(
    selectOperations(({ operationId }) => operationId.startsWith('list')),
  )('$operationId leaves out its records', async ({ path }) => {
    const id = await createSampleRecord(owner, path.slice(1));

    const response = await otherOwner.get(path).expect(200);

    expect(response.text).not.toContain(id);
  });

  test.each(queryReferences)(
    '$operationId finds nothing by an id in $field',
    async ({ path, field }) => {
      await createSampleRecord(owner, path.slice(1));
      const [record] = (await owner.get(path)).body.items;

      const response = await otherOwner.get(
        `${path}?${field}=${record[field]}`,
      );

      expect(response.body.items).toEqual([]);
    },
  );

  test.each(selectOperations(operation => getBodyProperties(operation).items))(
    "$operationId drops an id in a line's measurementIds",
    async operation => {
      const sample = await createSampleRequest(otherOwner, operation);
      const measurementIds = [await createSampleRecord(owner, 'measurements')];
      const items = [{ ...sample.body.items[0], measurementIds }];

      const response = await sendSampleRequest(otherOwner, {
        ...sample,
        body: { ...sample.body, items },
      });

      expect(response.body.items).toMatchObject([
        { qty: 5000, measurementIds: [] },
      ]);
    },
  );
});
