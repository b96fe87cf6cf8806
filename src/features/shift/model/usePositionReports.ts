import {useEffect, useEffectEvent, useRef} from 'react';
import {TIMES} from '@domain/limits';
import {useCurrentJob} from '@/entities/order/model/jobProgress';
import {queuePing} from '@/entities/order/model/queuePing';
import {
  forgetPosition,
  noteReading,
  usePosition,
} from '@/entities/provider/model/position';
import {useOnlineKind} from '@/entities/provider/model/profiles';
import {connection, isOnline} from '@/shared/connectivity/connectivity';
import {call} from '@/shared/firebase/call';
import {stopAll} from '@/shared/firebase/listen';
import type {Fix} from '@/shared/ports/location';
import {ports} from '@/shared/ports/ports';

const READINGS_PER_HEARTBEAT = TIMES.heartbeat / TIMES.ping;

/** Pings during a job, and heartbeats while waiting for one, whatever screen is open. */
export function usePositionReports(): void {
  const job = useCurrentJob();
  const kind = useOnlineKind();
  const untilHeartbeat = useRef(0);

  const report = useEffectEvent((fix: Fix | null) => {
    untilHeartbeat.current -= 1;
    if (fix && job) {
      queuePing(job, fix);
    } else if (fix && kind && untilHeartbeat.current <= 0 && isOnline()) {
      untilHeartbeat.current = READINGS_PER_HEARTBEAT;
      const {lat, lng, mocked} = fix;
      // Offers come by the listeners' stream, which can die unnoticed while calls get through.
      connection.check();
      call('reportPosition', {kind, lat, lng, mocked}).catch(() => {
        untilHeartbeat.current = 0;
      });
    }
  });

  // One watch serves both paces: Android won't start a foreground service from
  // the background, which is where the app may be when a job is cancelled.
  const working = job !== null || kind !== null;
  useEffect(() => {
    if (working) {
      return stopAll(
        ports().location.follow(TIMES.ping, reading =>
          report(noteReading(reading)),
        ),
        forgetPosition,
      );
    }
  }, [working]);

  // As a job starts the customer wants a marker, and as it ends matching wants a position.
  const jobId = job?.id;
  useEffect(() => {
    const {fix, fault} = usePosition.getState();
    untilHeartbeat.current = 0;
    report(fault ? null : fix);
  }, [jobId]);
}
