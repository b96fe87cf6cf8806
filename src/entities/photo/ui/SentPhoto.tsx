import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Badge} from '@/shared/ui/Badge';
import {Icon, type IconName} from '@/shared/ui/Icon';
import type {PhotoUploads} from '../model/usePhotoUploads';
import {StoredPhoto} from './StoredPhoto';

interface CornerProps {
  icon: IconName;
  label: string;
  corner: string;
  onPress: () => void;
}

function CornerButton({icon, label, corner, onPress}: CornerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`absolute h-12 w-12 p-2 active:opacity-60 ${corner}`}>
      <View className="rounded-full bg-card p-1">
        <Icon name={icon} size={16} tone="ink" />
      </View>
    </Pressable>
  );
}

interface Props {
  photoKey: string;
  number: number;
  uploads: PhotoUploads;
  withCover: boolean;
}

export function SentPhoto({
  photoKey,
  number,
  uploads,
  withCover,
}: Props): ReactNode {
  return (
    <View className="w-1/3 p-1">
      <StoredPhoto
        photoKey={photoKey}
        label={`Photo ${number}`}
        className="aspect-square w-full"
      />
      <CornerButton
        icon="close"
        label={`Remove photo ${number}`}
        corner="right-0 top-0 items-end"
        onPress={() => uploads.remove(photoKey)}
      />
      {withCover &&
        (number === 1 ? (
          <Badge
            icon="star"
            label="Cover"
            className="pointer-events-none absolute bottom-2 left-2 bg-card"
          />
        ) : (
          <CornerButton
            icon="star-outline"
            label={`Make photo ${number} the cover`}
            corner="bottom-0 left-0 items-start justify-end"
            onPress={() => uploads.putFirst(photoKey)}
          />
        ))}
    </View>
  );
}
