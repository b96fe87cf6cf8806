/** All that falls within one step happens at once, and so races. */
const STEP = 10_000;

/** Runs people's stories side by side, and moves the clock on only when all of them are waiting. */
export function createTimeline(world) {
  const faults = [];
  let waiting = [];
  let busy = 0;
  let onStill = () => {};
  const rest = () => --busy === 0 && onStill();

  /** Waits for a condition, or for the time to pass, and gives the condition's value. */
  const until = (condition, most: number) =>
    new Promise(wake => {
      waiting.push({condition, wakeAt: world.now + most, wake});
      rest();
    });

  return {
    faults,
    until,
    sleep: (ms: number) => until(() => false, ms),

    begin(story: () => Promise<unknown>) {
      busy++;
      story()
        .catch(error => faults.push(error))
        .finally(rest);
    },

    /** `whenStill` runs between steps, and names any other moment that the clock must not skip. */
    async run(whenStill: () => number) {
      while (busy > 0 || waiting.length > 0) {
        if (busy > 0) {
          await new Promise<void>(resolve => (onStill = resolve));
        }
        const alarm = whenStill();
        const ready = waiting.filter(
          ({condition, wakeAt}) => wakeAt <= world.now || condition(),
        );
        waiting = waiting.filter(waiter => !ready.includes(waiter));
        busy += ready.length;
        ready.forEach(({wake, condition}) => wake(condition()));
        if (ready.length === 0 && waiting.length > 0) {
          const next = Math.min(
            alarm > world.now ? alarm : Infinity,
            ...waiting.map(({wakeAt}) => wakeAt),
          );
          world.now = Math.ceil(next / STEP) * STEP;
        }
      }
    },
  };
}
