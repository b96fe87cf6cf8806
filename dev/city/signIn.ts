import {answer} from '../../functions/src/answer';
import type {Server} from '../../functions/src/core/server';

export const codeIn = (sms: string): string => sms.match(/\d{6}/)?.[0] ?? '';

/** Asks for a code and gives it back, as a new user does. Returns their id. */
export async function signIn(server: Server, phone: string): Promise<string> {
  let code = '';
  const send = async (_to: string, text: string): Promise<void> => {
    code = codeIn(text);
  };
  const stranger = {uid: '', address: phone};
  await answer({...server, sms: {send}}, 'requestCode', stranger, {phone});
  await answer(server, 'verifyCode', stranger, {phone, code});
  return (await server.auth.getUserByPhoneNumber(phone)).uid;
}
