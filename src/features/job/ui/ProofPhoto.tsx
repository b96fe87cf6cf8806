import type {ReactNode} from 'react';
import {Image} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {Field} from '@/shared/ui/Field';
import type {Proof} from '../model/useStepForm';

const LABEL = 'Photo of the parcel';

export function ProofPhoto({photo, fault, take}: Proof): ReactNode {
  return (
    <Field hideLabel label={LABEL} error={fault}>
      {!!photo && (
        <Image
          accessibilityLabel={LABEL}
          source={{uri: photo}}
          className="h-44 w-full rounded-2xl"
        />
      )}
      <Button
        variant={photo ? 'link' : 'main'}
        icon="camera-outline"
        label={photo ? 'Retake photo' : 'Take photo'}
        onPress={take}
      />
    </Field>
  );
}
