import {
  doc,
  getDoc,
  getDocsFromServer,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {fromStored} from '@domain/records/stored';
import {answerTo} from './answerTo';
import {firebase} from './client';
import {toFirestoreQuery, type Query} from './query';

export const contentOf = <Name extends CollectionName>(
  snapshot: DocumentSnapshot,
): Collections[Name] | null =>
  snapshot.exists() ? (fromStored(snapshot) as Collections[Name]) : null;

/** One reading of a document, or null if it doesn't exist. It throws as `call` does. */
export const readDoc = async <Name extends CollectionName>(
  from: Name,
  id: string,
): Promise<Collections[Name] | null> =>
  contentOf<Name>(await answerTo(() => getDoc(doc(firebase().db, from, id))));

/** All that a query finds, read `query.limit` items at a time. It throws as `call` does. */
export async function readAll<Name extends CollectionName>(
  query: Query<Name>,
): Promise<Collections[Name][]> {
  const {docs} = await answerTo(() =>
    getDocsFromServer(toFirestoreQuery(query)),
  );
  const items = docs.map(fromStored) as Collections[Name][];
  const after = items[query.limit - 1];
  return after ? [...items, ...(await readAll({...query, after}))] : items;
}
