import fc from 'fast-check';
import {range, uniq} from 'es-toolkit';
import {Refusal} from '@domain/contract/refusal';
import {createOutbox} from '@/shared/outbox/createOutbox';
import {MOST_PINGS, PINGS_PER_BATCH} from '@/shared/outbox/items';

const item = (kind, id, orderId = 'job') => ({kind, id, orderId, at: 7});
const pings = count => range(count).map(n => item('ping', `ping ${n}`));
const noNetwork = () => Promise.reject(new Error('no network'));
const never = () => new Promise(() => {});
const answered = async () => {};
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function aPhone(answer = answered) {
  const disk = new Map();
  const phone = {
    disk,
    answer,
    /** The ids in each request that the server accepted. */
    requests: [],
    attachments: [],
    storage: {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => disk.set(key, value),
      removeItem: async key => disk.delete(key),
    },
    async restart() {
      phone.outbox?.stop();
      phone.outbox = createOutbox({
        storage: phone.storage,
        async send(batch, attachment) {
          await phone.answer(batch[0]);
          phone.requests.push(batch.map(({id}) => id));
          phone.attachments.push(attachment);
        },
      });
      await phone.outbox.start();
      await settle();
    },
    async add(...items) {
      for (const each of items) {
        await phone.outbox.add(
          each,
          each.kind === 'photo' ? 'JPEG' : undefined,
        );
      }
      await settle();
    },
    async reconnect(next = answered) {
      phone.answer = next;
      phone.outbox.flush();
      await settle();
    },
    state: () => phone.outbox.store.getState(),
  };
  await phone.restart();
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failure keeps a step, and the next one waits behind it', async () => {
  const phone = await aPhone(({id}) => id === 'arrive' && noNetwork());
  await phone.add(item('step', 'arrive'), item('step', 'start'));
  expect(phone.requests).toEqual([]);

  phone.answer = answered;
  await settle(1000);
  expect(phone.requests).toEqual([['arrive'], ['start']]);
});

test('tries come ever more slowly, and never stop', async () => {
  const answer = jest.fn(noNetwork);
  const phone = await aPhone(answer);
  await phone.add(item('step', 'arrive'));
  await settle(31_000);
  expect(answer).toHaveBeenCalledTimes(6);
  await settle(300_000);
  expect(answer).toHaveBeenCalledTimes(16);
});

test('steps and photos outlast a restart, with their real times', async () => {
  const phone = await aPhone(never);
  await phone.add(item('photo', 'proof'), item('step', 'start'));

  phone.answer = jest.fn();
  await phone.restart();
  expect(phone.answer).toHaveBeenCalledWith(item('step', 'start'));
  expect(phone.attachments).toContain('JPEG');
  expect([...phone.disk.values()].join()).not.toContain('JPEG');
});

test('a refusal drops its item, and says why until that is dismissed', async () => {
  const phone = await aPhone(async ({id}) => {
    if (id === 'first') {
      throw new Refusal('conflict', 'The customer cancelled.');
    }
  });
  await phone.add(item('step', 'first'), item('step', 'second'));
  await phone.restart();

  expect(phone.requests).toEqual([['second']]);
  expect(phone.state()).toEqual({
    waiting: [],
    refused: [
      {item: item('step', 'first'), message: 'The customer cancelled.'},
    ],
  });
  phone.outbox.dismiss('first');
  expect(phone.state().refused).toEqual([]);
});

test('refused pings go without a word, and hold back no step', async () => {
  const phone = await aPhone(
    ({kind}) =>
      kind === 'ping' && Promise.reject(new Refusal('forbidden', 'No.')),
  );
  await phone.add(...pings(2), item('step', 'complete'));
  expect(phone.requests).toEqual([['complete']]);
  expect(phone.state()).toEqual({waiting: [], refused: []});
});

test('a sign-in that lapsed loses nothing', async () => {
  const phone = await aPhone(() =>
    Promise.reject(new Refusal('signed_out', 'Sign in.')),
  );
  await phone.add(item('step', 'complete'));
  await phone.reconnect();
  expect(phone.requests).toEqual([['complete']]);
});

test('a photo that never finishes holds back no ping, step or message', async () => {
  const phone = await aPhone(({kind}) => kind === 'photo' && never());
  await phone.add(
    item('photo', 'proof'),
    item('step', 'start'),
    ...pings(1),
    item('message', 'hello'),
  );
  expect(phone.requests.flat().sort()).toEqual(['hello', 'ping 0', 'start']);
});

test('queued pings go as one, ahead of the step that ends their job', async () => {
  const phone = await aPhone(noNetwork);
  const [first, second, third] = pings(3);
  await phone.add(
    first,
    item('step', 'start'),
    second,
    third,
    item('step', 'complete'),
  );
  await phone.reconnect();
  expect(phone.requests).toEqual([
    ['ping 0', 'ping 1', 'ping 2'],
    ['start'],
    ['complete'],
  ]);
});

test('hours with no network cost only the oldest pings', async () => {
  const phone = await aPhone(noNetwork);
  const all = pings(MOST_PINGS + 2);
  await phone.add(item('step', 'start'), ...all);
  await phone.reconnect();
  expect(phone.requests.flat()).toEqual([
    'start',
    ...all.slice(2).map(({id}) => id),
  ]);
  expect(phone.requests).toHaveLength(1 + MOST_PINGS / PINGS_PER_BATCH);
});

test('a step tapped twice is queued once', async () => {
  const phone = await aPhone(noNetwork);
  await phone.add(item('step', 'arrive'), item('step', 'arrive'));
  await phone.reconnect();
  expect(phone.requests).toEqual([['arrive']]);
});

test('on a full disk a step still goes, and a photo is not taken on', async () => {
  const phone = await aPhone();
  phone.storage.setItem = () => Promise.reject(new Error('full'));
  await phone.add(item('step', 'arrive'));
  await expect(phone.add(item('photo', 'proof'))).rejects.toThrow('full');
  expect(phone.requests).toEqual([['arrive']]);
});

test('a damaged store does not stop new work', async () => {
  const phone = await aPhone();
  await phone.add(item('step', 'arrive'));
  phone.disk.forEach((_, key) => phone.disk.set(key, '{"waiting": ['));
  await phone.restart();
  await phone.add(item('step', 'start'));
  expect(phone.requests.flat()).toEqual(['arrive', 'start']);
});

test('clearing leaves nothing for the next account, not even a late refusal', async () => {
  const refusers = [];
  const phone = await aPhone(() => new Promise((_, no) => refusers.push(no)));
  await phone.add(item('photo', 'proof'), item('message', 'secret'));
  await phone.outbox.clear();
  refusers.forEach(refuse => refuse(new Refusal('conflict', 'Too late.')));
  await settle();
  expect(phone.state()).toEqual({waiting: [], refused: []});
  expect([...phone.disk.values()].join()).not.toMatch(/JPEG|secret/);
});

test('through any cuts and restarts, each kind arrives whole and in order', async () => {
  const kinds = ['ping', 'step', 'photo', 'message'];
  const event = fc.constantFrom(...kinds, 'cut', 'mend', 'restart', 'wait');
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, {maxLength: 40, size: 'max'}),
      async events => {
        const phone = await aPhone();
        const happenings = {
          cut: () => (phone.answer = noNetwork),
          mend: () => phone.reconnect(),
          restart: phone.restart,
          wait: () => settle(5000),
        };
        const ids = events.map((name, n) => `${name} ${n}`);
        for (const [n, name] of events.entries()) {
          await (name in happenings
            ? happenings[name]()
            : phone.add(item(name, ids[n])));
        }
        await phone.reconnect();

        const arrived = phone.requests.flat();
        expect(arrived).toEqual(uniq(arrived));
        for (const kind of kinds) {
          const ofKind = id => id.startsWith(kind);
          expect(arrived.filter(ofKind)).toEqual(ids.filter(ofKind));
        }
      },
    ),
    {seed: 1, numRuns: 100},
  );
});
