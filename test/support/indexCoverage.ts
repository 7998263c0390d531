import isEqual from 'fast-deep-equal';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

function getIndexMode({ order, arrayConfig }) {
  return arrayConfig ?? order;
}

/** Firestore indexes every field within a collection, unless the field or a map around it has an override. */
function hasSingleFieldIndex(collectionGroup, queryScope, field) {
  const override = fieldOverrides
    .filter((candidate) => candidate.collectionGroup === collectionGroup)
    .filter(({ fieldPath }) => fieldPath === '*' || `${field.fieldPath}.`.startsWith(`${fieldPath}.`))
    .sort((left, right) => right.fieldPath.length - left.fieldPath.length)[0];
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === queryScope && getIndexMode(index) === getIndexMode(field),
  );
}

/** The index that a `CollectionSource` needs and firestore.indexes.json lacks, or null. The emulator ignores indexes. */
export function findMissingIndex({ type, path, filters = [], orderBy }) {
  const collectionGroup = path.split('/').at(-1);
  const queryScope = type === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION';
  const equalityFields = filters
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const rangePaths = filters
    .filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath]) => fieldPath);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const orderedFields = [...new Set([...(orderBy?.slice(0, 1) ?? []), ...rangePaths])].map((fieldPath) => ({
    fieldPath,
    order,
  }));
  const fields = [...equalityFields, ...orderedFields];

  const canUseSingleFields = orderedFields.length === 0 || fields.length === 1;
  if (canUseSingleFields && fields.every((field) => hasSingleFieldIndex(collectionGroup, queryScope, field)))
    return null;
  const hasCompositeIndex = indexes.some(
    (index) =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      index.fields.length === fields.length &&
      equalityFields.every((field) => index.fields.some((indexField) => isEqual({ ...indexField }, field))) &&
      orderedFields.every((field, position) =>
        isEqual({ ...index.fields[equalityFields.length + position] }, field),
      ),
  );
  return hasCompositeIndex ? null : { collectionGroup, queryScope, fields };
}
