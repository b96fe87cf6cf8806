import type {ReactNode} from 'react';
import {useUser} from '@/entities/account/model/account';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {Appearance} from './Appearance';
import {BookingPreferences} from './BookingPreferences';
import {Identity} from './Identity';
import {Leaving} from './Leaving';
import {RoleSwitcher} from './RoleSwitcher';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  return (
    user && (
      <Screen>
        <Identity user={user} />
        <RoleSwitcher user={user} />
        <BookingPreferences user={user} />
        <Appearance />
        <Leaving user={user} />
        <Text variant="small" tone="muted" className="text-center">
          Places from GeoNames (CC BY 4.0) and OurAirports
        </Text>
      </Screen>
    )
  );
}
