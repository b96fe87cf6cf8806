import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useDeferredValue, type ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ROLE_NAMES} from '@domain/accounts/user';
import {formatPhone} from '@domain/input/phone';
import {useRole, useUser} from '@/entities/account/model/account';
import {Mark} from '@/shared/ui/art/Mark';
import {Avatar} from '@/shared/ui/Avatar';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {HomeBarSpace} from '@/shared/ui/HomeBarSpace';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {MENU_ICONS, MENUS} from './menu';

const row = tva({
  base: 'min-h-14 flex-row items-center gap-3 rounded-3xl border border-line bg-card px-4 active:opacity-70',
  variants: {current: {true: 'border-info bg-info-soft'}},
});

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

function Summary(): ReactNode {
  const user = useUser();
  const role = useRole();
  return (
    user && (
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
    )
  );
}

export function DrawerPanel({
  state,
  navigation,
}: DrawerContentComponentProps): ReactNode {
  const role = useRole();
  const closed = useDrawerStatus() === 'closed';
  // The app opens with the menu out of sight, so Home is drawn first.
  if (!useDeferredValue(true, false)) {
    return null;
  }
  return (
    <View aria-hidden={closed} className="flex-1 bg-page">
      <Brand />
      <ScrollView role="navigation" contentContainerClassName="gap-2 p-4">
        <Summary />
        {MENUS[role].map(name => {
          const current = name === state.routes[state.index]?.name;
          return (
            <Pressable
              key={name}
              role="button"
              aria-label={name}
              accessibilityState={{selected: current}}
              disabled={closed}
              onPress={() =>
                current ? navigation.closeDrawer() : navigation.navigate(name)
              }
              className={row({current})}>
              <Icon name={MENU_ICONS[name]} />
              <Text className={current ? 'font-bold' : 'font-medium'}>
                {name}
              </Text>
            </Pressable>
          );
        })}
        <HomeBarSpace />
      </ScrollView>
    </View>
  );
}
