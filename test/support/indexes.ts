import {isEqual, uniq} from 'es-toolkit';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';

interface Shape {
  from: string;
  where: readonly (readonly [field: string, operator: string, ...unknown[]])[];
  orderBy?: readonly [field: string, direction?: string];
}

function hasSingleFieldIndex(from: string, field: string, order: string) {
  const override = [field, '*']
    .map(path =>
      fieldOverrides.find(
        one => one.collectionGroup === from && one.fieldPath === path,
      ),
    )
    .find(Boolean);
  return !override || override.indexes.some(index => index.order === order);
}

/** Whether Firestore in production would run this query. The emulator runs any. */
export function isIndexed({from, where, orderBy}: Shape) {
  const isEquality = ([, operator]) => operator === '==' || operator === 'in';
  const equal = uniq(where.filter(isEquality).map(([field]) => field)).sort();
  const ranged = where
    .filter(clause => !isEquality(clause))
    .map(([field]) => field);
  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const sorted = uniq([...(orderBy ? [orderBy[0]] : []), ...ranged]).map(
    fieldPath => ({fieldPath, order}),
  );

  // Single-field indexes serve one field, or several that are all equalities.
  const single =
    sorted.length === 0 || (sorted.length === 1 && equal.length === 0);
  const fields = [...equal, ...sorted.map(({fieldPath}) => fieldPath)];
  return (
    (single &&
      fields.every(field => hasSingleFieldIndex(from, field, order))) ||
    indexes.some(
      index =>
        index.collectionGroup === from &&
        isEqual(
          index.fields
            .slice(0, equal.length)
            .map(({fieldPath}) => fieldPath)
            .sort(),
          equal,
        ) &&
        isEqual(index.fields.slice(equal.length), sorted),
    )
  );
}

/** A `Filter` is a field's condition, or holds other filters. */
const clausesOf = filter =>
  filter.filters?.flatMap(clausesOf) ?? [[filter.field, filter.operator]];

function watched(query, shape: Shape, limited = false) {
  return {
    where(...args) {
      const clauses = args.length === 1 ? clausesOf(args[0]) : [args];
      return watched(
        query.where(...args),
        {...shape, where: [...shape.where, ...clauses]},
        limited,
      );
    },
    orderBy: (...orderBy) =>
      watched(query.orderBy(...orderBy), {...shape, orderBy}, limited),
    select: (...fields) => watched(query.select(...fields), shape, limited),
    limit: most => watched(query.limit(most), shape, true),
    get() {
      if (!limited || !isIndexed(shape)) {
        throw new Error(
          `This query has no ${limited ? 'index' : 'limit'}: ${JSON.stringify(shape)}`,
        );
      }
      return query.get();
    },
  };
}

/** The database as the server uses it, failing any query that lacks an index or a limit. */
export const needingIndexes = db => ({
  doc: path => db.doc(path),
  getAll: (...refs) => db.getAll(...refs),
  batch: () => db.batch(),
  collection: from => watched(db.collection(from), {from, where: []}),
});
