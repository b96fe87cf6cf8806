import {chunk} from 'es-toolkit';
import {toStored} from '@domain/records/stored';
import type {Server} from '../../functions/src/core/server';

/** Writes records as they are, past the rules and the server's code. */
export async function store<Stored extends {id: string}>(
  {db}: Server,
  name: string,
  records: readonly Stored[],
): Promise<void> {
  for (const some of chunk(records, 500)) {
    const batch = db.batch();
    some.forEach(({id, ...fields}) =>
      batch.set(db.doc(`${name}/${id}`), toStored(fields)),
    );
    await batch.commit();
  }
}
