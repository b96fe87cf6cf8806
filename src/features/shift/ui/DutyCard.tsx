import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatPlate} from '@domain/input/plate';
import {LIMITS} from '@domain/limits';
import {positionOf, type ProviderProfile} from '@domain/providers/provider';
import {usePosition} from '@/entities/provider/model/position';
import {useOnlineKind} from '@/entities/provider/model/profiles';
import {useOnline} from '@/shared/connectivity/connectivity';
import {ports} from '@/shared/ports/ports';
import {useCramped, useDark} from '@/shared/theme/appearance';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Score} from '@/shared/ui/Score';
import {Text} from '@/shared/ui/Text';

function WhereIAm({profile}: {profile: ProviderProfile}): ReactNode {
  const {Map} = ports();
  const dark = useDark();
  const fix = usePosition(position => position.fix);
  const {lat, lng} = fix ?? positionOf(profile);
  return (
    <View className="pointer-events-none absolute inset-0">
      <Map
        dark={dark}
        frame={[{lat, lng}]}
        pins={[{kind: 'me', label: 'You', lat, lng}]}
      />
    </View>
  );
}

const DUTIES = {
  off: {
    dot: 'bg-outline',
    title: 'You are off duty',
    outlook: 'Your location isn’t used until you go online.',
  },
  elsewhere: {
    dot: 'bg-outline',
    title: 'Online in your other role',
    outlook: 'Your location is in use, and only that role’s jobs reach you.',
  },
  looking: {
    dot: 'bg-go',
    title: 'You are online',
    outlook: `Looking for jobs within ${LIMITS.searchMetres / 1000} km. You can lock your phone.`,
  },
  paused: {
    dot: 'bg-warning',
    title: 'Offers are paused',
    outlook: 'You are on duty, but no job can reach you for now.',
  },
};

interface Props {
  profile: ProviderProfile;
  outsideHours: boolean;
}

export function DutyCard({profile, outsideHours}: Props): ReactNode {
  const {online, kind, vehicle, rating} = profile;
  const cramped = useCramped();
  const connected = useOnline();
  const lost = usePosition(({fault}) => fault !== null);
  const reachable = connected && !lost && !outsideHours;
  const idle = useOnlineKind() ? DUTIES.elsewhere : DUTIES.off;
  const duty = online ? DUTIES[reachable ? 'looking' : 'paused'] : idle;

  return (
    <Card
      variant="summary"
      className={`grow gap-0 p-2 ${cramped ? 'flex-col-reverse' : ''}`}>
      <View className="min-h-36 grow items-center justify-center overflow-hidden rounded-2xl bg-inset">
        {online ? (
          <WhereIAm profile={profile} />
        ) : (
          <ServiceArt
            service={kind === 'driver' ? 'taxi' : 'courier'}
            width={190}
          />
        )}
      </View>
      <View className="gap-1 p-3">
        <View className="flex-row items-center gap-2">
          <View className={`h-3 w-3 rounded-full ${duty.dot}`} />
          <Text role="heading" variant="title" className="flex-1">
            {duty.title}
          </Text>
        </View>
        <Text variant="caption">{duty.outlook}</Text>
        <View className="flex-row flex-wrap gap-2 pt-2">
          <Score rating={rating} />
          {vehicle && (
            <Badge label={`${vehicle.model} · ${formatPlate(vehicle.plate)}`} />
          )}
        </View>
      </View>
    </Card>
  );
}
