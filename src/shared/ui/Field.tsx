import {cn, tva} from '@gluestack-ui/utils/nativewind-utils';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** The outlined box of anything that is typed in or opens a picker. */
export const fieldBox = tva({
  base: 'min-h-[52px] flex-row items-center gap-2 rounded-xl border border-outline bg-card px-[13px]',
  variants: {
    focused: {true: 'border-2 border-info px-3'},
    invalid: {true: 'border-danger'},
    disabled: {true: 'border-line bg-inset'},
  },
});

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the screen already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
