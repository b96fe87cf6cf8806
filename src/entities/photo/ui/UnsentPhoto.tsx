import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import {IconButton} from '@/shared/ui/IconButton';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';
import type {PhotoUploads, Upload} from '../model/usePhotoUploads';

interface Props {
  upload: Upload;
  uploads: PhotoUploads;
}

export function UnsentPhoto({upload, uploads}: Props): ReactNode {
  return (
    <View className="flex-row items-center rounded-xl bg-inset p-2">
      <Image
        source={{uri: upload.dataUrl}}
        className="mr-3 h-14 w-14 rounded-lg"
      />
      {upload.error ? (
        <>
          <Text role="alert" variant="label" tone="danger" className="flex-1">
            {upload.error}
          </Text>
          <IconButton
            icon="refresh"
            label="Retry upload"
            onPress={() => uploads.retry(upload)}
          />
        </>
      ) : (
        <View className="flex-1 gap-2">
          <Text variant="label">Uploading…</Text>
          <ProgressBar label="Upload" value={upload.progress} />
        </View>
      )}
      <IconButton
        icon="close"
        label="Cancel upload"
        onPress={() => uploads.remove(upload.key)}
      />
    </View>
  );
}
