import {omit} from 'es-toolkit';
import {doc, writeBatch, type DocumentData} from 'firebase/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {toStored} from '@domain/records/stored';
import {SECOND} from '@domain/time';
import {answerTo} from './answerTo';
import {firebase} from './client';

// On a slow link a long batch would otherwise be cut off and begun again for ever.
const TIME_PER_RECORD = SECOND / 4;

interface Writes {
  set<Name extends CollectionName>(to: Name, record: Collections[Name]): void;
  update<Name extends CollectionName>(
    to: Name,
    id: string,
    fields: Partial<Collections[Name]>,
  ): void;
  remove(from: CollectionName, id: string): void;
}

/** Makes all the writes or none, and waits for the server. It throws as `call` does. */
export function write(describe: (writes: Writes) => void): Promise<void> {
  const {db} = firebase();
  const batch = writeBatch(db);
  let records = 0;
  describe({
    set(to, record) {
      records += 1;
      batch.set(doc(db, to, record.id), toStored(omit(record, ['id'])));
    },
    update: (to, id, fields) =>
      batch.update(doc(db, to, id), toStored(fields) as DocumentData),
    remove: (from, id) => batch.delete(doc(db, from, id)),
  });
  return answerTo(() => batch.commit(), records * TIME_PER_RECORD);
}
