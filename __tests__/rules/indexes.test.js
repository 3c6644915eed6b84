import { differenceWith, uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import indexConfig from '../../firestore.indexes.json';
import { isIndexDeclared, listRequiredIndexes } from '../support/queryIndexes.js';
import { listQueryFiles, listQueryVariants } from '../support/querySamples.js';

const queryBuilders = listQueryFiles()
  .flatMap((filePath) => Object.entries(jest.requireActual(filePath)))
  .filter(([name]) => /^build\w+Query$/.test(name));

function listBuilderIndexes(buildQuery) {
  return uniqWith(listQueryVariants(buildQuery).flatMap(listRequiredIndexes), isEqual);
}

test.each(queryBuilders)(
  'firestore.indexes.json serves every variant of %s',
  (name, buildQuery) => {
    const missingIndexes = listBuilderIndexes(buildQuery).filter(
      (index) => !isIndexDeclared(index, indexConfig),
    );

    expect(missingIndexes).toEqual([]);
  },
);

test('every composite index is used by a query', () => {
  const requiredIndexes = queryBuilders.flatMap(([, buildQuery]) => listBuilderIndexes(buildQuery));

  expect(differenceWith(indexConfig.indexes, requiredIndexes, isEqual)).toEqual([]);
});

test.each([
  [
    'a sort without a composite index',
    { collection: 'leads', filters: [['projectId', '==', 'a']], orderBy: [['name', 'asc']] },
  ],
  ['a filter on an exempt field', { collection: 'trackPoints', filters: [['lat', '>', 0]] }],
])('the check detects %s', (description, descriptor) => {
  const [index] = listRequiredIndexes(descriptor);

  expect(isIndexDeclared(index, indexConfig)).toBe(false);
});
