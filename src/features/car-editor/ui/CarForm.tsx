import type {ReactNode} from 'react';
import {LIMITS} from '@domain/limits';
import {carName} from '@domain/rentals/car';
import {SubmitBar} from '@/entities/car/ui/SubmitBar';
import {PhotoField} from '@/entities/photo/ui/PhotoField';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';
import type {SavedCar} from '../model/carDraft';
import {LABELS} from '../model/labels';
import {useCarEditor} from '../model/useCarEditor';
import {BlockedDates} from './BlockedDates';
import {CarFields} from './CarFields';
import {PlaceFields} from './PlaceFields';
import {RateField} from './RateField';
import {RestoredDraft} from './RestoredDraft';

interface Props {
  saved?: SavedCar;
  first?: boolean;
}

export function CarForm({saved, first}: Props): ReactNode {
  const {form, draft, photos, submit, busy, error, savedUnawares} =
    useCarEditor(saved, first);
  const {control} = form;
  // An owner comes back to a saved car most often for its dates, so there they go first.
  const dates = (
    <Section title={LABELS.blockedDates}>
      <BlockedDates control={control} car={saved?.car} />
    </Section>
  );
  return (
    <Screen
      footer={
        <SubmitBar
          label="Save"
          uploads={photos.uploads}
          error={error}
          busy={busy}
          onPress={submit}
        />
      }>
      {draft.restored && (
        <RestoredDraft saved={savedUnawares} onDiscard={draft.discard} />
      )}
      {saved && (
        <>
          <Text variant="heading" numberOfLines={1}>
            {carName(saved.car)}
          </Text>
          {dates}
        </>
      )}
      <Section title={LABELS.photoKeys}>
        <PhotoField
          {...photos}
          label={LABELS.photoKeys}
          hideLabel
          withCover
          hint={`Up to ${LIMITS.carPhotos}, with the plate out of sight. Star one to make it the cover.`}
        />
      </Section>
      <Section title="The car">
        <CarFields control={control} />
      </Section>
      <Section title="Price">
        <RateField control={control} savedRate={saved?.car.dailyRate} />
      </Section>
      <Section title="Where renters collect it">
        <PlaceFields control={control} />
      </Section>
      {!saved && dates}
    </Screen>
  );
}
