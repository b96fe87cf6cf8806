import {compact} from 'es-toolkit';
import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query as FirestoreQuery,
  type WhereFilterOp,
} from 'firebase/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {toStored} from '@domain/records/stored';
import {firebase} from './client';

/** The longest list that the rules allow. */
export const LONGEST_LIST = 200;

type Field<Name extends CollectionName> = keyof Collections[Name] & string;

/** A query as plain data. Instants are numbers here, as everywhere in the app. */
export interface Query<Name extends CollectionName> {
  from: Name;
  where: readonly (readonly [Field<Name>, WhereFilterOp, unknown])[];
  orderBy?: readonly [Field<Name>, 'asc' | 'desc'];
  limit: number;
  after?: Collections[Name];
  through?: Collections[Name];
}

const stored = (field: string, value: unknown): unknown =>
  toStored({[field]: value})[field];

export function toFirestoreQuery<Name extends CollectionName>(
  given: Query<Name>,
  db = firebase().db,
): FirestoreQuery {
  const [sorted, direction] = given.orderBy ?? [];
  const cursor = (item: Collections[Name]): unknown[] =>
    sorted ? [stored(sorted, item[sorted]), item.id] : [item.id];
  return query(
    collection(db, given.from),
    ...given.where.map(([field, is, value]) =>
      where(field, is, stored(field, value)),
    ),
    ...compact([
      sorted && orderBy(sorted, direction),
      (given.after ?? given.through) && orderBy(documentId(), direction),
      given.after && startAfter(...cursor(given.after)),
      given.through && endAt(...cursor(given.through)),
    ]),
    limit(given.limit),
  );
}
