import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactNode} from 'react';
import {Image, Pressable, View} from 'react-native';
import {useLiveDoc} from '@/shared/firebase/useLive';
import {Icon} from '@/shared/ui/Icon';
import {Sheet} from '@/shared/ui/Sheet';
import {Spinner} from '@/shared/ui/Spinner';
import {Text} from '@/shared/ui/Text';

interface Props {
  photoKey: string;
  /** What it shows, such as "Parcel at pick-up". */
  label: string;
  /** Loads the whole photo at once, where it is drawn large. */
  full?: boolean;
  className?: string;
}

/** A thumbnail that opens full size. A proof photo still on its way appears when it arrives. */
export function StoredPhoto({
  photoKey,
  label,
  full,
  className,
}: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const thumbnail = useLiveDoc('thumbnails', photoKey);
  const photo = useLiveDoc(
    'photos',
    (open || full) && thumbnail.data ? photoKey : null,
  );
  const uri = (photo.data ?? thumbnail.data)?.dataUrl;

  return (
    <>
      <Pressable
        role="button"
        aria-label={uri ? label : `${label}, not here yet`}
        disabled={!uri}
        onPress={() => setOpen(true)}
        className={cn(
          'items-center justify-center overflow-hidden rounded-xl bg-inset active:opacity-75',
          className ?? 'h-20 w-20',
        )}>
        {uri ? (
          <Image
            source={{uri}}
            resizeMode="cover"
            className="absolute h-full w-full"
          />
        ) : (
          <Placeholder loading={thumbnail.status === 'loading'} />
        )}
      </Pressable>
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <View className="aspect-[3/4] overflow-hidden rounded-2xl bg-inset">
          <Image
            accessibilityLabel={label}
            source={{uri}}
            resizeMode="contain"
            className="h-full w-full"
          />
        </View>
      </Sheet>
    </>
  );
}

function Placeholder({loading}: {loading: boolean}): ReactNode {
  return loading ? (
    <Spinner />
  ) : (
    <>
      <Icon name="image-sync-outline" tone="muted" />
      <Text variant="small" tone="muted" className="text-center">
        On its way
      </Text>
    </>
  );
}
