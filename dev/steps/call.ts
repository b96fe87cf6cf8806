import type {CallableName, Input, Reply} from '@domain/contract/callables';
import {answer} from '../../functions/src/answer';
import type {Server} from '../../functions/src/core/server';

/** Calls the server as one person. Fields that have a default may be left out. */
export type Call = <Name extends CallableName>(
  name: Name,
  input?: Partial<Input<Name>>,
) => Promise<Reply<Name>>;

/** Runs the server's code in this process. */
export const callAs =
  (server: Server, uid: string, address = uid): Call =>
  async (name, input) =>
    (await answer(server, name, {uid, address}, input)).reply;
