import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type Action} from './Button';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({title, action, children}: Props): ReactNode {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row items-center justify-between pl-1">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {action && <Button variant="link" className="-my-3" {...action} />}
      </View>
      {children}
    </View>
  );
}
