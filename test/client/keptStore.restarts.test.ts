/** A fresh run of the app on the same disk. */
async function launch(disk) {
  jest.resetModules();
  require('@/shared/ports/ports').installPorts({
    storage: {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => disk.set(key, value),
      removeItem: async key => disk.delete(key),
    },
  });
  const {
    keptStore,
    openKeptStores,
    clearKeptStores,
  } = require('@/shared/storage/keptStore');
  const theme = keptStore(
    {name: 'theme', version: 1, survivesSignOut: true},
    {dark: false},
  );
  await openKeptStores();
  return {
    theme,
    signOut: clearKeptStores,
    loadDraft: (version = 1, migrate?) =>
      keptStore({name: 'draft', version, migrate}, {notes: ''}),
    ...require('@/shared/clock/serverClock'),
  };
}

async function aUsedDisk() {
  const disk = new Map();
  const app = await launch(disk);
  app.theme.setState({dark: true});
  app.loadDraft().setState({notes: 'Flat 4B'});
  return disk;
}

test('a store opens on what was kept, even if it is loaded after start-up', async () => {
  const app = await launch(await aUsedDisk());
  expect(app.theme.getState()).toEqual({dark: true});
  expect(app.loadDraft().getState()).toEqual({notes: 'Flat 4B'});
});

test('signing out clears a store that this run never loaded, and keeps the theme', async () => {
  const disk = await aUsedDisk();
  await (await launch(disk)).signOut();
  expect([...disk.values()].join()).not.toContain('Flat 4B');
  expect((await launch(disk)).theme.getState()).toEqual({dark: true});
});

test('what an older version kept is migrated', async () => {
  const app = await launch(await aUsedDisk());
  const draft = app.loadDraft(2, ({notes}) => ({notes: `Note: ${notes}`}));
  expect(draft.getState()).toEqual({notes: 'Note: Flat 4B'});
});

test('a damaged value spoils only its own store', async () => {
  const disk = await aUsedDisk();
  disk.forEach(
    (value, key) => value.includes('Flat') && disk.set(key, '{"sta'),
  );
  const app = await launch(disk);
  expect(app.loadDraft().getState()).toEqual({notes: ''});
  expect(app.theme.getState()).toEqual({dark: true});
});

test('a wrong phone clock stays corrected through a slow answer and a restart', async () => {
  const HOUR = 3_600_000;
  const disk = new Map();
  const {setClock} = await launch(disk);
  setClock(HOUR + 100, 0, 100);
  setClock(HOUR + 1000, 1000, 21_000);
  const {serverNow} = await launch(disk);
  jest.spyOn(Date, 'now').mockReturnValueOnce(50_000);
  expect(serverNow()).toBe(HOUR + 50_000);
});
