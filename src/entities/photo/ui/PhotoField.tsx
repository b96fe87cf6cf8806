import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {Field, type FieldProps} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import type {PhotoUploads} from '../model/usePhotoUploads';
import {StoredPhoto} from './StoredPhoto';
import {UnsentPhoto} from './UnsentPhoto';

export function PhotoField({
  uploads,
  error,
  ...field
}: FieldProps & {uploads: PhotoUploads}): ReactNode {
  const {keys, unsent, room, fault, pick, remove} = uploads;
  return (
    <Field {...field} error={fault ?? (uploads.busy ? null : error)}>
      {keys.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {keys.map((key, index) => (
            <View key={key}>
              <StoredPhoto
                photoKey={key}
                label={`Photo ${index + 1}`}
                className="h-24 w-24"
              />
              <Pressable
                role="button"
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => remove(key)}
                className="absolute right-0 top-0 h-12 w-12 items-end p-1 active:opacity-60">
                <View className="rounded-full bg-card p-1">
                  <Icon name="close" size={16} tone="ink" />
                </View>
              </Pressable>
            </View>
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
