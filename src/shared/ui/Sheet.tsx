import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCramped} from '../theme/appearance';
import type {Tone} from '../theme/tones';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {SheetScrim} from './SheetScrim';
import {Text} from './Text';
import {useRelay} from './useRelay';
import {useSheetModal} from './useSheetModal';

const FULL_HEIGHT = ['100%'];
const GAP_ABOVE = 24;
const SLIDE = {duration: 220};

function Ground({style}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="rounded-t-[28px] border border-b-0 border-line bg-card"
    />
  );
}

function Handle(): ReactNode {
  return (
    <View className="mb-1 mt-2.5 h-1.5 w-14 self-center rounded-full bg-line" />
  );
}

export interface SheetProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  icon?: IconName;
  tone?: Tone;
  /** Fills the screen whatever it holds, so that it doesn't jump as search results change. */
  tall?: boolean;
  /** Only its own buttons close it. */
  locked?: boolean;
}

export function Sheet({
  open,
  onClose,
  title,
  icon,
  tone,
  tall = false,
  locked = false,
  children,
}: SheetProps): ReactNode {
  const {top, bottom} = useSafeAreaInsets();
  const cramped = useCramped();
  const modal = useSheetModal({open, locked, onClose});
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetScrim {...props} locked={locked} />
    ),
    [locked],
  );
  const content = useRelay(
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="gap-4 px-4 pb-4 pt-1">
      <View className="min-h-12 flex-row items-center gap-3">
        {icon && !cramped && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {!locked && (
          <IconButton
            icon="close"
            label="Close"
            tone="muted"
            className="-mr-2"
            onPress={onClose}
          />
        )}
      </View>
      {children}
    </View>,
    open,
  );
  // The modal's props keep their identity. Drawn again just as it finishes
  // closing, it would leave its portal behind and never open again.
  const body = useMemo(
    () => (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {content}
        {/* Android leaves its navigation bar out of the keyboard's height, so this always stays. */}
        <View style={{height: bottom}} />
      </BottomSheetScrollView>
    ),
    [content, bottom],
  );

  return (
    <BottomSheetModal
      {...modal}
      // Left on, these make the whole sheet one slider to a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + GAP_ABOVE}
      animationConfigs={SLIDE}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose={!locked}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}>
      {body}
    </BottomSheetModal>
  );
}
