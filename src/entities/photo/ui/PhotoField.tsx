import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {Field, type FieldProps} from '@/shared/ui/Field';
import type {PhotoUploads} from '../model/usePhotoUploads';
import {SentPhoto} from './SentPhoto';
import {UnsentPhoto} from './UnsentPhoto';

interface Props extends FieldProps {
  uploads: PhotoUploads;
  /** The first photo is the cover, and any other can be made so. */
  withCover?: boolean;
}

export function PhotoField({
  uploads,
  withCover = false,
  hint,
  error,
  ...field
}: Props): ReactNode {
  const {keys, most, unsent, room, fault, pick} = uploads;
  const full = `You can add up to ${most} photos. Remove one to add another.`;
  return (
    <Field
      {...field}
      hint={room === 0 && most > 1 ? full : hint}
      error={fault ?? (uploads.busy ? null : error)}>
      {keys.length > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {keys.map((key, index) => (
            <SentPhoto
              key={key}
              photoKey={key}
              number={index + 1}
              uploads={uploads}
              withCover={withCover}
            />
          ))}
        </View>
      )}
      {unsent.map(upload => (
        <UnsentPhoto key={upload.key} upload={upload} uploads={uploads} />
      ))}
      {room > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="quiet"
            icon="camera-outline"
            label="Take photo"
            className="grow"
            onPress={() => pick('camera')}
          />
          <Button
            variant="quiet"
            icon="image-outline"
            label="Gallery"
            className="grow"
            onPress={() => pick('library')}
          />
        </View>
      )}
    </Field>
  );
}
