import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {pastels} from '../theme/tones';
import {Button, type Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

const notice = tva({
  base: 'flex-row gap-3 rounded-2xl p-3.5',
  variants: {tone: pastels},
});

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
}: Props): ReactNode {
  const role = tone === 'danger' ? 'alert' : 'status';
  useAnnouncement(tone === 'info' ? null : message);
  return (
    <View role={role} className={notice({tone})}>
      <Icon name={icon} size={22} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={tone === 'info' ? 'ink' : tone}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            className="-mb-3 -ml-2 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
