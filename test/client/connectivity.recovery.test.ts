import {createRecovery} from '@/shared/connectivity/recovery';

const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** A stream that a cut kills silently, and that only a restart on a good network revives. */
function aLink(lag = 0) {
  const link = {
    network: true,
    stream: true,
    answering: true,
    restarts: 0,
    tries: 0,
    cut: () => Object.assign(link, {network: false, stream: false}),
  };
  const answer = works =>
    new Promise(resolve => setTimeout(() => works() && resolve(true), lag));
  const recovery = createRecovery({
    probe() {
      const {restarts} = link;
      return answer(() => link.stream && link.restarts === restarts);
    },
    reach() {
      link.tries += 1;
      return answer(() => link.network);
    },
    async restart() {
      link.restarts += 1;
      link.stream = link.network;
    },
    report: answering => (link.answering = answering),
  });
  return {link, recovery};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a healthy stream is never restarted, as that would be billed', async () => {
  const {link, recovery} = aLink();
  recovery.check();
  await pass(60_000);
  recovery.checkNow();
  await pass(60_000);
  expect(link).toMatchObject({restarts: 0, answering: true});
});

test.each([
  [true, 0],
  [false, 1],
])(
  'a very slow network is given time (stream alive: %s)',
  async (stream, restarts) => {
    const {link, recovery} = aLink(9000);
    link.stream = stream;
    recovery.check();
    await pass(40_000);
    expect(link).toMatchObject({restarts, answering: true});
  },
);

test('a stream that died in a short cut is restarted with no Offline banner', async () => {
  const {link, recovery} = aLink();
  link.stream = false;
  recovery.check();
  await pass(4100);
  expect(link).toMatchObject({restarts: 1, stream: true, answering: true});
});

test('a silent cut shows as offline, and is mended by the next try after it', async () => {
  const {link, recovery} = aLink();
  link.cut();
  recovery.check();
  await pass(20_000);
  expect(link.answering).toBe(false);

  link.network = true;
  await pass(4000);
  expect(link).toMatchObject({stream: true, answering: true});
});

test('a long outage backs off however often it is noticed, until the phone has news', async () => {
  const {link, recovery} = aLink();
  link.cut();
  for (let second = 0; second < 600; second += 1) {
    recovery.check();
    await pass(1000);
  }
  expect(link.tries).toBeLessThan(45);
  expect(link.restarts).toBe(0);

  link.network = true;
  recovery.checkNow();
  await pass(10);
  expect(link.answering).toBe(true);
});

test('hearing from the server ends the tries', async () => {
  const {link, recovery} = aLink();
  link.cut();
  recovery.check();
  await pass(10_000);
  const {restarts} = link;
  recovery.heard();
  await pass(60_000);
  expect(link).toMatchObject({restarts, answering: true});
});
