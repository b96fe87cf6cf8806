import {Refusal} from '@domain/contract/refusal';
import {member} from '../accounts/member';
import {command} from '../core/atomically';
import {keepPace} from '../core/pace';
import {raiseTask} from '../operator/queue';
import {orderAndSide} from './parties';

export const reportProblem = command<'reportProblem'>(
  async (work, uid, {orderId, reportId, text, photoKey}) => {
    const [{side}, filed] = await Promise.all([
      orderAndSide(work, uid, orderId),
      work.read('reports', reportId),
      member(work, uid),
    ]);
    if (filed?.authorId === uid) {
      return;
    }
    if (filed) {
      throw new Refusal('invalid', 'Another report has this id.');
    }
    work.put('reports', {
      id: reportId,
      orderId,
      authorId: uid,
      text,
      photoKey,
      createdAt: work.now,
      reply: null,
      repliedAt: null,
    });
    await Promise.all([
      keepPace(work, 'reports', uid),
      raiseTask(
        work,
        'report',
        `reports/${reportId}`,
        `The ${side} of orders/${orderId} reported a problem. Read it and reply.`,
        photoKey,
      ),
    ]);
  },
);
