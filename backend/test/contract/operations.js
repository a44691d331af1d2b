import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

const contract = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

// Only a user without a company can succeed at these.
const JOINING_OPERATION_IDS = ['createCompany', 'acceptInvite'];

export const resolveReference = node =>
  node.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], contract)
    : node;

/** Every operation in openapi.yaml, with its `method` and `path`. */
export const OPERATIONS = Object.entries(contract.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      parameters: (operation.parameters ?? []).map(resolveReference),
      isPublic: operation.security?.length === 0,
      isJoining: JOINING_OPERATION_IDS.includes(operation.operationId),
      isOwnerOnly: operation['x-required-role'] === 'owner',
    })),
);
