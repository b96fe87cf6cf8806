import {isEqual, memoize} from 'es-toolkit';
import type {ProviderKind, TravelMode} from '@domain/providers/provider';
import type {VehicleClass} from '@domain/providers/vehicle';
import {formatPlate} from '@domain/input/plate';
import {useProfiles} from '@/entities/provider/model/profiles';
import {keptStore, type KeptStore} from '@/shared/storage/keptStore';

export interface Application {
  kind: ProviderKind;
  mode: TravelMode;
  idPhotoKey: string | null;
  licenceNo: string;
  vehicle: {class: VehicleClass | null; model: string; plate: string};
}

const blank = (kind: ProviderKind): Application => ({
  kind,
  mode: 'vehicle',
  idPhotoKey: null,
  licenceNo: '',
  vehicle: {class: null, model: '', plate: ''},
});

const draftOf = memoize((kind: ProviderKind) =>
  keptStore({name: `application.${kind}`, version: 1}, blank(kind)),
);

/** What was typed and not yet sent; failing that, what was sent for this role or another. */
export function openDraft(kind: ProviderKind): KeptStore<Application> {
  const draft = draftOf(kind);
  const empty = blank(kind);
  const {profiles} = useProfiles.getState();
  const sent =
    profiles?.find(profile => profile.kind === kind) ?? profiles?.[0];

  if (sent && isEqual(draft.getState(), empty)) {
    const {mode, idPhotoKey, licenceNo, vehicle} = sent;
    draft.setState({
      idPhotoKey,
      mode: mode ?? empty.mode,
      licenceNo: licenceNo ?? '',
      vehicle: vehicle
        ? {
            class: vehicle.class,
            model: vehicle.model,
            plate: formatPlate(vehicle.plate),
          }
        : empty.vehicle,
    });
  }
  return draft;
}

export function clearDraft(kind: ProviderKind): void {
  draftOf(kind).setState(blank(kind));
}
