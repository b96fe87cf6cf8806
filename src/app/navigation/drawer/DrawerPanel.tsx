import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useDeferredValue, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ROLE_NAMES, type User} from '@domain/accounts/user';
import {formatPhone} from '@domain/input/phone';
import {useRole, useUser} from '@/entities/account/model/account';
import {useWaitingRequests} from '@/features/profile/model/news';
import {Mark} from '@/shared/ui/art/Mark';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {HomeBarSpace} from '@/shared/ui/HomeBarSpace';
import {Text} from '@/shared/ui/Text';
import {MENU_ICONS, MENUS} from './menu';
import {MenuRow} from './MenuRow';
import {OtherRoles} from './OtherRoles';

function Brand(): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-header" style={{paddingTop: top}}>
      <View className="flex-row items-center gap-3 p-5">
        <Mark size={44} />
        <Text tone="inverse" className="font-black text-3xl">
          Chowk
        </Text>
      </View>
    </View>
  );
}

function Summary({user}: {user: User}): ReactNode {
  const role = useRole();
  return (
    <Card variant="summary" className="mb-2 p-4">
      <View className="flex-row justify-between gap-2">
        <Avatar name={user.name} />
        <Badge label={ROLE_NAMES[role]} className="shrink" />
      </View>
      <View>
        <Text variant="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="caption">{formatPhone(user.phone)}</Text>
      </View>
    </Card>
  );
}

export function DrawerPanel({
  state,
  navigation,
}: DrawerContentComponentProps): ReactNode {
  const user = useUser();
  const role = useRole();
  const waiting = useWaitingRequests();
  const closed = useDrawerStatus() === 'closed';
  // The app opens with the menu out of sight, so Home is drawn first.
  if (!useDeferredValue(true, false)) {
    return null;
  }
  return (
    <View aria-hidden={closed} className="flex-1 bg-page">
      <Brand />
      <ScrollView role="navigation" contentContainerClassName="gap-2 p-4">
        {user && <Summary user={user} />}
        {MENUS[role].map(name => {
          const current = name === state.routes[state.index]?.name;
          return (
            <MenuRow
              key={name}
              icon={MENU_ICONS[name]}
              label={name}
              news={name === 'Requests' ? waiting : undefined}
              current={current}
              onPress={() =>
                current ? navigation.closeDrawer() : navigation.navigate(name)
              }
            />
          );
        })}
        {user && <OtherRoles user={user} onSwitch={navigation.closeDrawer} />}
        <HomeBarSpace />
      </ScrollView>
    </View>
  );
}
