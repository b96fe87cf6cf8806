import DataLoader from 'dataloader';
import {
  FieldValue,
  type DocumentSnapshot,
  type Query,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type {CollectionName, Collections} from '@domain/records/collections';
import {fromStored, toStored} from '@domain/records/stored';
import type {Instant} from '@domain/time';
import type {Server} from './server';

/** A document as it was read; both are null if it didn't exist. */
interface Seen {
  doc: object | null;
  version: Timestamp | null;
}

type Write = {kind: 'put' | 'change'; fields: object} | {kind: 'remove'};

export const plus = (amount: number): FieldValue =>
  FieldValue.increment(amount);

/**
 * One atomic step. It gathers writes and commits them in a batch, which fails
 * if any document that was both read and written has changed since. Unlike a
 * transaction it takes no locks, so rivals never wait for each other.
 *
 * Each document is one object for the whole step, and shows its changes at once.
 */
export class Work {
  readonly server: Server;
  readonly now: Instant;
  /** How many times a rival has already made this step start over. */
  readonly conflicts: number;
  private readonly seen = new Map<string, Seen>();
  /** Reads that are asked for together share one request. */
  private readonly loader = new DataLoader<string, DocumentSnapshot>(paths => {
    const {db} = this.server;
    return db.getAll(...paths.map(path => db.doc(path)));
  });
  private readonly writes = new Map<string, Write>();
  private readonly tallies: [path: string, fields: object][] = [];
  private readonly effects: (() => Promise<unknown>)[] = [];

  /** It starts out knowing the documents that the `earlier` step committed. */
  constructor(server: Server, conflicts = 0, earlier?: Work) {
    this.server = server;
    this.now = server.clock();
    this.conflicts = conflicts;
    earlier?.seen.forEach(({doc, version}, path) => {
      if (doc && earlier.writes.has(path)) {
        this.seen.set(path, {doc: {...doc}, version});
      }
    });
  }

  async read<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Collections[Name] | null> {
    const path = `${name}/${id}`;
    const seen = this.seen.get(path) ?? this.note(await this.loader.load(path));
    return seen.doc as Collections[Name] | null;
  }

  /** Reads a document that another one points to, so that its absence is a fault. */
  async need<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Collections[Name]> {
    const doc = await this.read(name, id);
    if (!doc) {
      throw new Error(`${name}/${id} is missing.`);
    }
    return doc;
  }

  /** The documents whose fields equal these. */
  async find<Name extends CollectionName>(
    name: Name,
    equal: Partial<Collections[Name]>,
    limit: number,
  ): Promise<Collections[Name][]> {
    const query = Object.entries(equal).reduce<Query>(
      (narrowed, [field, value]) => narrowed.where(field, '==', value),
      this.server.db.collection(name),
    );
    const {docs} = await query.limit(limit).get();
    return docs
      .map(snapshot => this.note(snapshot).doc)
      .filter(doc => doc !== null) as Collections[Name][];
  }

  /** Takes in a document that was read outside this step. */
  note(snapshot: DocumentSnapshot): Seen {
    const seen = this.seen.get(snapshot.ref.path) ?? {
      doc: snapshot.exists ? (fromStored(snapshot) as object) : null,
      version: snapshot.updateTime ?? null,
    };
    this.seen.set(snapshot.ref.path, seen);
    return seen;
  }

  put<Name extends CollectionName>(
    name: Name,
    doc: Collections[Name],
  ): Collections[Name] {
    const {id, ...fields} = doc;
    this.stage(`${name}/${id}`, {kind: 'put', fields}, doc);
    return doc;
  }

  /** Given only `{id}` of an unread document, it saves the read and guards nothing. */
  change<Name extends CollectionName>(
    name: Name,
    doc: {id: string},
    fields: Partial<Collections[Name]>,
  ): void {
    const path = `${name}/${doc.id}`;
    const staged = this.writes.get(path) ?? {kind: 'change', fields: {}};
    Object.assign(doc, fields);
    if (staged.kind !== 'remove') {
      this.writes.set(path, {
        kind: staged.kind,
        fields: {...staged.fields, ...fields},
      });
    }
  }

  remove(name: CollectionName, id: string): void {
    this.stage(`${name}/${id}`, {kind: 'remove'}, null);
  }

  /** Merges fields, such as `plus(1)`, into a document that need not exist. */
  tally(name: CollectionName, id: string, fields: object): void {
    this.tallies.push([`${name}/${id}`, fields]);
  }

  /** Runs once the step has committed. A crash skips it, so back it with a `dueAt` or a retry. */
  after(effect: () => Promise<unknown>): void {
    this.effects.push(effect);
  }

  async commit(): Promise<void> {
    if (this.writes.size + this.tallies.length === 0) {
      return;
    }
    const {db} = this.server;
    const batch = db.batch();
    this.writes.forEach((write, path) => this.addTo(batch, path, write));
    this.tallies.forEach(([path, fields]) =>
      batch.set(db.doc(path), fields, {merge: true}),
    );
    const results = await batch.commit();
    [...this.writes.keys()].forEach((path, index) => {
      const seen = this.seen.get(path);
      if (seen) {
        seen.version = results[index]?.writeTime ?? null;
      }
    });
  }

  async runEffects(): Promise<void> {
    await Promise.all(this.effects.map(effect => effect()));
  }

  private stage(path: string, write: Write, doc: object | null): void {
    this.writes.set(path, write);
    const seen = this.seen.get(path);
    if (seen) {
      seen.doc = doc;
    }
  }

  private addTo(batch: WriteBatch, path: string, write: Write): void {
    const ref = this.server.db.doc(path);
    const seen = this.seen.get(path);
    const unchanged = seen?.version
      ? {lastUpdateTime: seen.version}
      : undefined;
    if (write.kind === 'remove') {
      batch.delete(ref, unchanged);
    } else if (seen && !unchanged) {
      batch.create(ref, toStored(write.fields));
    } else if (unchanged || write.kind === 'change') {
      batch.update(ref, toStored(write.fields), unchanged ?? {exists: true});
    } else {
      batch.set(ref, toStored(write.fields));
    }
  }
}
