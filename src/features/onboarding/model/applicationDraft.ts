import {formatPlate} from '@domain/input/plate';
import type {ProviderKind, TravelMode} from '@domain/providers/provider';
import type {VehicleClass} from '@domain/providers/vehicle';
import {useProfiles} from '@/entities/provider/model/profiles';
import {keptStore} from '@/shared/storage/keptStore';
import {useDraftOf, type Draft, type Drafts} from '@/shared/storage/useDraftOf';

export interface Application {
  kind: ProviderKind;
  mode: TravelMode;
  idPhotoKey: string | null;
  licenceNo: string;
  vehicle: {class: VehicleClass | null; model: string; plate: string};
}

const drafts = keptStore<Drafts<Application>>(
  {name: 'applications', version: 1},
  {},
);

/** What was last sent for this role or, failing that, for another. */
function lastSent(kind: ProviderKind): Application {
  const {profiles} = useProfiles.getState();
  const sent = profiles?.find(each => each.kind === kind) ?? profiles?.[0];
  const vehicle = sent?.vehicle;
  return {
    kind,
    mode: sent?.mode ?? 'vehicle',
    idPhotoKey: sent?.idPhotoKey ?? null,
    licenceNo: sent?.licenceNo ?? '',
    vehicle: {
      class: vehicle?.class ?? null,
      model: vehicle?.model ?? '',
      plate: formatPlate(vehicle?.plate ?? ''),
    },
  };
}

export const useApplicationDraft = (kind: ProviderKind): Draft<Application> =>
  useDraftOf(drafts, kind, () => lastSent(kind));
