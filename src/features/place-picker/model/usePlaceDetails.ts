import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as yup from 'yup';
import {text, typed} from '@domain/contract/fields';
import {Refusal} from '@domain/contract/refusal';
import {TEXT_LIMITS} from '@domain/limits';
import {areaIn, labelFor, parseArea} from '@domain/places/area';
import {metresBetween, type Point} from '@domain/places/geo';
import {
  freeSlot,
  isFixedSlot,
  NO_FREE_SLOT,
  SLOT_NAMES,
} from '@domain/places/savedPlaces';
import {savePlace} from '@/entities/place/api/savedPlaces';
import type {PlaceList} from '@/entities/place/model/placeList';
import {deliverPick} from '@/entities/place/model/placePicker';
import {useSavedPlaces} from '@/entities/place/model/savedPlaces';
import {useSchemaForm, type SchemaForm} from '@/shared/actions/useSchemaForm';
import {useOnline} from '@/shared/connectivity/connectivity';
import type {ScreenProps} from '@/shared/navigation/routes';
import {closePicker} from './closePicker';

/** Stands for the first numbered slot that is free. */
export const NEW_SLOT = 'new';

/** About the length of an airport. */
const SAME_PLACE_METRES = 3000;

const needsName = (slot: unknown): boolean => !!slot && !isFixedSlot(slot);

const schema = yup.object({
  area: typed(parseArea),
  address: text(TEXT_LIMITS.address),
  saveAs: yup.string().nullable().defined(),
  name: text(TEXT_LIMITS.title).when('saveAs', ([saveAs], name) =>
    needsName(saveAs)
      ? name.required('Name this place, such as Gym.')
      : name.transform(() => ''),
  ),
});

export interface PlaceDetails extends SchemaForm<yup.InferType<typeof schema>> {
  /** Where the pin is, in words. */
  whereabouts: string;
  /** The picker was opened to fill a saved place, so saving is no choice. */
  mustSave: boolean;
  canSave: boolean;
  saveAs: string | null;
  toggleSaveAs: (slot: string) => void;
  asksName: boolean;
  /** The name of the saved place that this would overwrite. */
  replaces: string | undefined;
}

export function usePlaceDetails(
  {navigation, route}: ScreenProps<'PlacePin'>,
  {describePoint}: PlaceList,
  point: Point,
): PlaceDetails {
  const {start, slot} = route.params;
  const online = useOnline();
  const {data: saved = [], status} = useSavedPlaces();
  const nameIn = (wanted?: string | null): string | undefined =>
    saved.find(each => each.slot === wanted)?.name;
  const where = useMemo(() => describePoint(point), [describePoint, point]);
  const [defaultValues] = useState({
    area: areaIn(start.label ?? '', where),
    address: start.address ?? '',
    saveAs: slot ?? null,
    name: nameIn(slot) ?? '',
  });

  const details = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit({area, address, saveAs, name}) {
      // An airport stays its city's, though a village lies nearer.
      const keptLabel =
        area !== '' &&
        area === defaultValues.area &&
        start.label?.includes(', ') &&
        metresBetween(start, point) < SAME_PLACE_METRES &&
        start.label;
      const place = {
        ...point,
        label: keptLabel || labelFor(area, where),
        address,
        placeId: null,
      };
      if (saveAs) {
        const into = saveAs === NEW_SLOT ? freeSlot(saved) : saveAs;
        if (!into) throw new Refusal('too_many', NO_FREE_SLOT);
        await savePlace({
          slot: into,
          name: isFixedSlot(into) ? SLOT_NAMES[into] : name,
          place,
        });
      }
      if (navigation.isFocused()) {
        deliverPick(place);
        closePicker(navigation);
      }
    },
  });
  const saveAs = useWatch({control: details.form.control, name: 'saveAs'});

  return {
    ...details,
    whereabouts: where.label,
    mustSave: !!slot,
    canSave: online && status === 'ready',
    saveAs,
    toggleSaveAs: chosen =>
      details.form.setValue('saveAs', chosen === saveAs ? null : chosen),
    asksName: needsName(saveAs),
    replaces: nameIn(saveAs),
  };
}
