import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import type {MapProps} from '../ports/map';
import {ports} from '../ports/ports';
import {useDark} from '../theme/appearance';
import {HomeBarSpace} from './HomeBarSpace';
import {IconButton} from './IconButton';

const CONTROLS_GAP = 12;

interface Props
  extends PropsWithChildren, Omit<MapProps, 'dark' | 'bottomInset'> {
  /** Floats over the top of the map, such as a note that the position is old. */
  banner?: ReactNode;
  /** Floating round buttons, just above the panel. */
  controls?: ReactNode;
  /** The main action. It stays in view while the panel above it scrolls. */
  footer?: ReactNode;
}

/** A full-screen map under a panel. It follows `frame` until the user drags it. */
export function MapStage({
  banner,
  controls,
  footer,
  children,
  frame,
  onGrab,
  ...map
}: Props): ReactNode {
  const {Map} = ports();
  const dark = useDark();
  const [following, setFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View className="flex-1 justify-end bg-inset">
      <View className="absolute inset-0">
        <Map
          {...map}
          dark={dark}
          frame={following ? frame : null}
          bottomInset={panelHeight}
          onGrab={() => {
            setFollowing(false);
            onGrab?.();
          }}
        />
      </View>
      {!!banner && (
        <View className="absolute left-4 right-4 top-4">{banner}</View>
      )}
      <View
        className="absolute right-4 flex-row gap-3"
        style={{bottom: panelHeight + CONTROLS_GAP}}>
        {!following && (
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label="Follow again"
            onPress={() => setFollowing(true)}
          />
        )}
        {controls}
      </View>
      <View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        className="max-h-[66%] rounded-t-[28px] border border-b-0 border-line bg-card pt-4 shadow-lg">
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 pb-4 pt-1">
          {children}
        </ScrollView>
        {!!footer && (
          <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
        )}
        <HomeBarSpace />
      </View>
    </View>
  );
}
