import type {ReactNode} from 'react';
import {ErrorState} from '../ui/ErrorState';
import {Loading} from '../ui/Loading';
import {NoConnection} from '../ui/NoConnection';
import type {Live} from './useLive';

interface Props<Value> {
  live: Live<Value | null>;
  /** For a document that doesn't exist, or is not this person's. */
  missing?: ReactNode;
  children: (data: Value) => ReactNode;
}

/** Draws the wait for live data, and then the data. */
export function Loaded<Value>({
  live,
  missing,
  children,
}: Props<Value>): ReactNode {
  switch (live.status) {
    case 'loading':
      return <Loading />;
    case 'offline':
      return <NoConnection />;
    case 'failed':
      return <ErrorState onRetry={live.retry} />;
    case 'ready':
      return live.data ? children(live.data) : missing;
  }
}
