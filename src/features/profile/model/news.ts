import {counted} from '@domain/words';
import {useOwnersRentals} from '@/entities/car/model/useOwnersRentals';

/** What goes on in a role, whichever role is showing. */
export interface News {
  text: string;
  tone: 'brand' | 'success';
}

export const ONLINE: News = {text: 'Online', tone: 'success'};

export function useWaitingRequests(): News | undefined {
  const {length} = useOwnersRentals().requests;
  return length > 0
    ? {text: `${counted(length, 'request')} waiting`, tone: 'brand'}
    : undefined;
}
