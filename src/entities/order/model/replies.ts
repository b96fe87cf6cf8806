import {without} from 'es-toolkit';
import type {Report} from '@domain/orders/report';
import {notify} from '@/shared/actions/notify';
import {watchQuery, type Stop} from '@/shared/firebase/listen';
import {keptStore} from '@/shared/storage/keptStore';
import {runWhile} from '@/shared/storage/runWhile';
import {reportsBy} from '../api/queries';

const useAwaited = keptStore<{reportIds: string[]}>(
  {name: 'awaitedReplies', version: 1},
  {reportIds: []},
);

export const awaitReplyTo = (reportId: string): void =>
  useAwaited.setState(({reportIds}) => ({reportIds: [...reportIds, reportId]}));

function announce({id, reply}: Report): void {
  const {reportIds} = useAwaited.getState();
  if (reply && reportIds.includes(id)) {
    notify({id, title: 'Chowk support replied', body: reply});
    useAwaited.setState({reportIds: without(reportIds, id)});
  }
}

/** Tells of each reply to a report once, and listens only while one is awaited. */
export const watchReplies = (uid: string): Stop =>
  runWhile(
    useAwaited,
    ({reportIds}) => (reportIds.length > 0 ? uid : null),
    () => watchQuery(reportsBy(uid), reports => reports.forEach(announce)),
  );
