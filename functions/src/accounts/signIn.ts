import {createHmac, timingSafeEqual} from 'node:crypto';
import type {UserRecord} from 'firebase-admin/auth';
import {Refusal} from '@domain/contract/refusal';
import {CODE_DIGITS} from '@domain/input/code';
import {LIMITS, TIMES} from '@domain/limits';
import {counted} from '@domain/words';
import {atomically} from '../core/atomically';
import {checkPace, keepPace, paceId} from '../core/pace';
import {randomDigits} from '../core/randomDigits';
import type {Handler, Server} from '../core/server';
import type {Work} from '../core/work';
import {newUser} from './newUser';

const keyedHash = (server: Server, text: string): string =>
  createHmac('sha256', server.secret()).update(text).digest('hex');

export const requestCode: Handler<'requestCode'> = async (
  server,
  {address},
  {phone},
) => {
  const {sms} = server;
  if (!sms || !server.secret()) {
    throw new Refusal('not_set_up', 'Chowk can’t send sign-in codes yet.');
  }
  const id = keyedHash(server, phone);
  const code = randomDigits(CODE_DIGITS);
  const sentAt = await atomically(server, async work => {
    await keepPace(work, 'codes', id);
    await Promise.all([
      keepPace(work, 'resend', id),
      keepPace(work, 'codesFromAddress', keyedHash(server, address)),
      checkPace(work, 'wrongCodes', id),
    ]);
    work.put('signInCodes', {
      id,
      hash: keyedHash(server, `${phone}:${code}`),
      guessesLeft: LIMITS.codeGuesses,
      purgeAt: work.now + TIMES.code,
    });
    return work.now;
  });
  try {
    await sms.send(
      phone,
      `Your Chowk code is ${code}. Don't share it with anyone.`,
    );
  } catch {
    await atomically(server, async work =>
      work.remove('paces', paceId('resend', id)),
    );
    // The sender's own error may quote the number or the code, so it stays out of the logs.
    throw new Error('The SMS sender failed.');
  }
  return {resendAt: sentAt + TIMES.resend};
};

/** Says what is wrong with a guess. It doesn't throw, as a wrong guess must be committed. */
async function spendGuess(
  work: Work,
  phone: string,
  code: string,
): Promise<string | null> {
  const id = keyedHash(work.server, phone);
  const [sent] = await Promise.all([
    work.read('signInCodes', id),
    checkPace(work, 'wrongCodes', id),
  ]);
  if (!sent || sent.purgeAt <= work.now) {
    return 'This code has expired. Ask for a new one.';
  }
  const spent = 'Too many wrong codes. Ask for a new one.';
  if (sent.guessesLeft === 0) {
    return spent;
  }
  if (
    timingSafeEqual(
      Buffer.from(sent.hash),
      Buffer.from(keyedHash(work.server, `${phone}:${code}`)),
    )
  ) {
    work.remove('signInCodes', id);
    return null;
  }
  const guessesLeft = sent.guessesLeft - 1;
  work.change('signInCodes', sent, {guessesLeft});
  await keepPace(work, 'wrongCodes', id);
  return guessesLeft === 0
    ? spent
    : `That code is wrong. You have ${counted(guessesLeft, 'attempt')} left.`;
}

function findOrCreate(
  {auth}: Server,
  phoneNumber: string,
): Promise<UserRecord> {
  return auth
    .getUserByPhoneNumber(phoneNumber)
    .catch((error: {code?: string}) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
      return auth.createUser({phoneNumber});
    });
}

export const verifyCode: Handler<'verifyCode'> = async (
  server,
  _caller,
  {phone, code},
) => {
  const problem = await atomically(server, work =>
    spendGuess(work, phone, code),
  );
  if (problem) {
    throw new Refusal('invalid', problem, 'code');
  }
  const {uid} = await findOrCreate(server, phone);
  await atomically(server, async work => {
    const user = await work.read('users', uid);
    if (user?.deletion === 'erasing') {
      throw new Refusal(
        'conflict',
        'Your old account is still being deleted. Try again in a few minutes.',
      );
    }
    if (!user) {
      work.put('users', newUser(uid, phone, work.now));
    }
  });
  return {token: await server.auth.createCustomToken(uid)};
};
