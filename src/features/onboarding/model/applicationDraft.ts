import {partition} from 'es-toolkit';
import {formatLicence} from '@domain/input/licence';
import {formatPlate} from '@domain/input/plate';
import {
  classesFor,
  type ProviderKind,
  type TravelMode,
} from '@domain/providers/provider';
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
  const sent = partition(
    useProfiles.getState().profiles ?? [],
    each => each.kind === kind,
  ).flat();
  const vehicle = sent
    .map(each => each.vehicle)
    .find(each => each && classesFor(kind).includes(each.class));
  return {
    kind,
    mode: sent[0]?.mode ?? 'vehicle',
    idPhotoKey: sent[0]?.idPhotoKey ?? null,
    licenceNo: formatLicence(
      sent.find(each => each.licenceNo)?.licenceNo ?? '',
    ),
    vehicle: {
      class: vehicle?.class ?? null,
      model: vehicle?.model ?? '',
      plate: formatPlate(vehicle?.plate ?? ''),
    },
  };
}

export const useApplicationDraft = (kind: ProviderKind): Draft<Application> =>
  useDraftOf(drafts, kind, () => lastSent(kind));
