import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ROLE_NAMES, type User} from '@domain/accounts/user';
import {ROLE_LOOKS} from '@/entities/account/ui/roleLooks';
import {useRoles} from '@/features/profile/model/useRoles';
import {Text} from '@/shared/ui/Text';
import {MenuRow} from './MenuRow';

interface Props {
  user: User;
  onSwitch: () => void;
}

export function OtherRoles({user, onSwitch}: Props): ReactNode {
  const {current, held, switchTo} = useRoles(user);
  const others = held.filter(({role}) => role !== current);
  return (
    others.length > 0 && (
      <View role="group" aria-label="Switch to" className="gap-2 pt-2">
        <Text variant="section" className="pl-4">
          Switch to
        </Text>
        {others.map(({role, news}) => (
          <MenuRow
            key={role}
            icon={ROLE_LOOKS[role].icon}
            label={ROLE_NAMES[role]}
            news={news}
            onPress={() => {
              switchTo(role);
              onSwitch();
            }}
          />
        ))}
      </View>
    )
  );
}
