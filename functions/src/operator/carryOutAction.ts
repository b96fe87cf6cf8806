import {Refusal} from '@domain/contract/refusal';
import {OPERATOR_ACTIONS, type OperatorAction} from '@domain/operator/desk';
import {readWord} from '@domain/operator/slips';
import {atomically} from '../core/atomically';
import type {Server} from '../core/server';
import type {Work} from '../core/work';
import {ACTIONS} from './actions';

function perform(work: Work, action: OperatorAction): Promise<string> {
  const name = readWord(action.action, OPERATOR_ACTIONS);
  if (!name) {
    throw new Refusal(
      'invalid',
      `action must be one of: ${OPERATOR_ACTIONS.join(', ')}.`,
    );
  }
  return ACTIONS[name](work, action);
}

/** Does what an `operatorActions` document asks, once, and writes the outcome on it. */
export async function carryOutAction(
  server: Server,
  id: string,
): Promise<void> {
  const conclude = (
    outcome: 'done' | 'refused',
    describe: typeof perform,
  ): Promise<void> =>
    atomically(server, async work => {
      const action = await work.read('operatorActions', id);
      if (action && !action.outcome) {
        const detail = await describe(work, action);
        work.change('operatorActions', action, {
          outcome,
          detail,
          handledAt: work.now,
        });
      }
    });

  try {
    await conclude('done', perform);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await conclude('refused', async () => error.message);
  }
}
