import type {TaskKind} from '@domain/operator/desk';
import type {Work} from '../core/work';

export const taskId = (kind: TaskKind, about: string): string =>
  `${kind}_${about.replace('/', '_')}`;

/** Lists something for the operator, once however often it is raised. */
export async function raiseTask(
  work: Work,
  kind: TaskKind,
  about: string,
  todo: string,
  photoKey: string | null = null,
): Promise<void> {
  const id = taskId(kind, about);
  const listed = await work.read('operatorQueue', id);
  work.put('operatorQueue', {
    id,
    kind,
    about,
    todo,
    photoKey: photoKey ?? listed?.photoKey ?? null,
    createdAt: listed?.createdAt ?? work.now,
  });
}

export function clearTask(work: Work, kind: TaskKind, about: string): void {
  work.remove('operatorQueue', taskId(kind, about));
}
