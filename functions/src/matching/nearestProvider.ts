import {Filter, type DocumentSnapshot} from 'firebase-admin/firestore';
import {LIMITS} from '@domain/limits';
import {findNearest} from '@domain/matching/findNearest';
import type {Point} from '@domain/places/geo';
import {positionOf, type ProviderProfile} from '@domain/providers/provider';
import {fromStored} from '@domain/records/stored';
import type {Server} from '../core/server';
import {canTakeOffer} from '../providers/presence';

interface Candidate extends Point {
  cell: string;
  profile: ProviderProfile;
  snapshot: DocumentSnapshot;
}

function candidateOf(snapshot: DocumentSnapshot): Candidate {
  const profile = fromStored(snapshot) as ProviderProfile;
  return {...positionOf(profile), cell: profile.cell ?? '', profile, snapshot};
}

/** The nearest of a pool who can take an offer now, within 5 km. */
export function nearestProvider(
  {db, clock}: Server,
  pool: string,
  point: Point,
  exceptIds: readonly string[],
): Promise<{found: Candidate; metres: number} | null> {
  const now = clock();
  return findNearest<Candidate>({
    pool,
    point,
    metres: LIMITS.searchMetres,
    accepts: ({profile}) =>
      canTakeOffer(profile, now) && !exceptIds.includes(profile.userId),
    async scan(ranges, limit) {
      const within = ranges.map(({from, to}) =>
        Filter.and(
          Filter.where('cell', '>=', from),
          Filter.where('cell', '<', to),
        ),
      );
      const {docs} = await db
        .collection('providerProfiles')
        .where(Filter.or(...within))
        .orderBy('cell')
        .limit(limit)
        .get();
      return docs.map(candidateOf);
    },
  });
}
