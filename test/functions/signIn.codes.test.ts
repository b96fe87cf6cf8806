import {DAY, HOUR, MINUTE, SECOND} from '@domain/time';
import {refusalOf} from '../support/refusal';
import {inWorld} from '../support/world';

const phone = '+919876543210';
const request = (world, typed = phone) =>
  world.call('', 'requestCode', {phone: typed});
const verify = (world, code = world.codeSentTo(phone)) =>
  world.call('', 'verifyCode', {phone, code});
const guessWrong = world =>
  refusalOf(
    verify(world, world.codeSentTo(phone) === '000000' ? '000001' : '000000'),
  );

test(
  'a code signs in once, and the same number finds the same account',
  inWorld(async world => {
    await request(world, '098765-43210');
    expect((await verify(world)).token).toEqual(expect.any(String));
    expect(await refusalOf(verify(world))).toMatch(/expired/);

    world.now += MINUTE;
    await request(world);
    await verify(world);
    expect(await world.list('users')).toMatchObject([
      {phone, name: '', roles: ['customer']},
    ]);
  }),
);

test(
  'neither the code nor the number is stored before sign-in',
  inWorld(async world => {
    await request(world);
    const [{id, hash, ...rest}] = await world.list('signInCodes');
    expect(`${id} ${hash}`).toMatch(/^[0-9a-f]{64} [0-9a-f]{64}$/);
    expect(rest).toEqual({guessesLeft: 5, purgeAt: world.now + 5 * MINUTE});
    expect(JSON.stringify(await world.list('paces'))).not.toMatch(
      /9876543210|203\.0/,
    );
  }),
);

test(
  'a code dies after five minutes, or five wrong guesses',
  inWorld(async world => {
    await request(world);
    world.now += 5 * MINUTE;
    expect(await refusalOf(verify(world))).toMatch(/expired/);

    await request(world);
    expect(await guessWrong(world)).toMatch(/4 attempts left/);
    for (let n = 0; n < 4; n++) {
      await guessWrong(world);
    }
    expect(await refusalOf(verify(world))).toMatch(/Too many wrong codes/);
  }),
);

test(
  'a number gets a code every 30 s, and five an hour',
  inWorld(async world => {
    await request(world);
    world.now += 29 * SECOND;
    expect(await refusalOf(request(world))).toBe(
      'too_many: A code was sent just now. Try again in 1 s.',
    );
    for (let n = 0; n < 4; n++) {
      world.now += MINUTE;
      await request(world);
    }
    world.now += MINUTE;
    expect(await refusalOf(request(world))).toMatch(
      /5 codes in an hour. Try again in 55 min/,
    );
  }),
);

test(
  'a number gets fifteen wrong guesses a day',
  inWorld(async world => {
    for (let n = 0; n < 15; n++) {
      if (n % 4 === 0) {
        world.now += HOUR;
        await request(world);
      }
      await guessWrong(world);
    }
    expect(await refusalOf(verify(world))).toMatch(/15 wrong codes/);
    world.now += DAY;
    await request(world);
    await expect(verify(world)).resolves.toHaveProperty('token');
  }),
);

test(
  'a failed SMS can be retried at once, and its error is not passed on',
  inWorld(async world => {
    const {sms} = world.server;
    world.server.sms = {
      send: () => Promise.reject(new Error(`No route to ${phone}`)),
    };
    await expect(request(world)).rejects.toThrow(/^The SMS sender failed.$/);
    world.server.sms = sms;
    await expect(request(world)).resolves.toEqual({
      resendAt: world.now + 30 * SECOND,
    });
  }),
);

test(
  'with no SMS sender nobody signs in',
  inWorld(async world => {
    world.server.sms = undefined;
    expect(await refusalOf(request(world))).toMatch(/^not_set_up/);
  }),
);
