import {useStanding} from '@/entities/provider/model/profiles';

/** An owner may prepare cars from the moment they apply, unless they are suspended. */
export function useMayList(): boolean {
  const standing = useStanding('owner');
  return !!standing && standing.status !== 'suspended';
}
