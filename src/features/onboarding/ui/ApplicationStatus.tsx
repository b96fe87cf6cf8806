import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatLicence} from '@domain/input/licence';
import {formatPlate} from '@domain/input/plate';
import {standingOf, type ProviderProfile} from '@domain/providers/provider';
import {CLASS_NAMES} from '@domain/providers/vehicle';
import {StoredPhoto} from '@/entities/photo/ui/StoredPhoto';
import {STANDING_NAMES} from '@/entities/provider/model/standingWords';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FactRow} from '@/shared/ui/FactRow';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {MODE_NAMES, ONCE_APPROVED} from '../model/words';

function Verdict({profile}: {profile: ProviderProfile}): ReactNode {
  const {status, reason} = standingOf(profile);
  const title = STANDING_NAMES[status];
  const next = ONCE_APPROVED[profile.kind];
  switch (status) {
    case 'pending':
      return (
        <EmptyState
          icon="clock-outline"
          tone="warning"
          title={title}
          message={`We are checking your details. Once approved, you can ${next}.`}
        />
      );
    case 'approved':
      return (
        <EmptyState
          icon="check-decagram"
          tone="success"
          title={title}
          message={`You can ${next}.`}
        />
      );
    default:
      return (
        <EmptyState
          icon="account-cancel-outline"
          tone="danger"
          title={title}
          message={reason || 'You can’t take new work for now.'}
        />
      );
  }
}

interface Props {
  profile: ProviderProfile;
  onEdit: () => void;
  onDone: () => void;
}

export function ApplicationStatus({profile, onEdit, onDone}: Props): ReactNode {
  const {mode, licenceNo, vehicle, idPhotoKey} = profile;
  const editable = standingOf(profile).status !== 'suspended';
  return (
    <Screen footer={<Button label="Go to Home" onPress={onDone} />}>
      <View role="status">
        <Verdict profile={profile} />
      </View>
      <Section
        title="What you sent"
        action={editable ? {label: 'Edit', onPress: onEdit} : undefined}>
        <Card>
          {mode && !vehicle && (
            <FactRow label="Delivers" value={MODE_NAMES[mode]} />
          )}
          {!!licenceNo && (
            <FactRow label="Licence" value={formatLicence(licenceNo)} />
          )}
          {vehicle && (
            <>
              <FactRow
                label={CLASS_NAMES[vehicle.class]}
                value={vehicle.model}
              />
              <FactRow label="Plate" value={formatPlate(vehicle.plate)} />
            </>
          )}
          <StoredPhoto
            photoKey={idPhotoKey}
            label="Your ID"
            className="aspect-[4/3] w-full"
            full
          />
        </Card>
      </Section>
    </Screen>
  );
}
