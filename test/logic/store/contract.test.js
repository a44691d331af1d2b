import { readFileSync } from 'node:fs';
import yaml from 'js-yaml';
import { getCollectionPath } from '../../../src/services/recordsApi';
import { mergeRecord } from '../../../src/store/merge/mergeRecord';
import { RECORD_TYPES } from '../../../src/store/records/recordTypes';

const { paths, components } = yaml.load(
  readFileSync('backend/openapi.yaml', 'utf8'),
);

const WRITABLE_TYPES = Object.keys(RECORD_TYPES).filter(
  type => type !== 'payments',
);
const UNSENT_FIELDS = [
  'version',
  'kind',
  'measuredValue',
  'measurementLabel',
  'lineTotal',
];

const getInputFields = schemaName =>
  Object.keys(components.schemas[schemaName].properties).filter(
    field => !UNSENT_FIELDS.includes(field),
  );

// A PUT replaces the record, so a field that the store omitted would be reset.
test.each(WRITABLE_TYPES)('the store sends every input field of %s', type => {
  const { content } = paths[`${getCollectionPath(type)}/{id}`].put.requestBody;
  const schemaName = content['application/json'].schema.$ref.split('/').at(-1);

  expect(new Set(RECORD_TYPES[type].inputFields)).toEqual(
    new Set(getInputFields(schemaName)),
  );
});

test('a merge keeps every input field of a line', () => {
  const line = Object.fromEntries(
    getInputFields('LineItem').map(field => [field, field]),
  );
  const draft = { items: [line] };

  expect(
    mergeRecord('proposals', { base: draft, mine: draft, theirs: draft }),
  ).toEqual(draft);
});
