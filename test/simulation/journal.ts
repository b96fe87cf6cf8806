/** Timestamps as milliseconds, and all else as plain data. */
export function plain(value) {
  if (value instanceof Date || value?.toMillis) {
    return value.toMillis?.() ?? value.getTime();
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  return Array.isArray(value)
    ? value.map(plain)
    : Object.fromEntries(
        Object.entries(value).map(([key, part]) => [key, plain(part)]),
      );
}

/** A copy of the database, built from writes. */
export function createCopy() {
  const collections = {};
  const of = name => (collections[name] ??= new Map());
  return {
    get: (name, id) => of(name).get(id),
    all: name => [...of(name).values()],
    apply({name, id, fields}) {
      if (fields) {
        of(name).set(id, {...of(name).get(id), ...fields, id});
      } else {
        of(name).delete(id);
      }
    },
  };
}

/** Records every commit. People watch its copy, as phones watch their listeners. */
export function keepJournal(world) {
  const commits = [];
  const copy = createCopy();
  let unseen = [];

  function batch() {
    const real = world.db.batch();
    const writes = [];
    const noting =
      method =>
      (ref, ...rest) => {
        writes.push({
          name: ref.parent.id,
          id: ref.id,
          fields: method === 'delete' ? null : plain(rest[0]),
        });
        real[method](ref, ...rest);
      };
    return {
      ...Object.fromEntries(
        ['create', 'set', 'update', 'delete'].map(method => [
          method,
          noting(method),
        ]),
      ),
      async commit() {
        const results = await real.commit();
        const turn = results
          .map(({writeTime}) => writeTime.valueOf())
          .sort()
          .at(-1);
        unseen.push({turn, at: world.now, writes});
        return results;
      },
    };
  }

  /** Replies can overtake each other, so commits are put in the database's own order once all is still. */
  function catchUp() {
    for (const commit of unseen.sort((a, b) => a.turn.localeCompare(b.turn))) {
      commits.push(commit);
      commit.writes.forEach(copy.apply);
    }
    unseen = [];
  }

  world.server.db.batch = batch;
  return {commits, copy, catchUp};
}
