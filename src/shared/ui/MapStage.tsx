import {useDeferredValue, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {MapProps} from '../ports/map';
import {ports} from '../ports/ports';
import {useDark} from '../theme/appearance';
import {IconButton} from './IconButton';
import {MapPanel, type MapPanelProps} from './MapPanel';

const CONTROLS_GAP = 12;

interface Props
  extends MapPanelProps, Omit<MapProps, 'dark' | 'bottomInset' | 'onGrab'> {
  /** Floating round buttons, just above the panel. */
  controls?: ReactNode;
}

/** A full-screen map under a panel. It follows `frame` until the user drags it. */
export function MapStage({
  controls,
  footer,
  children,
  frame,
  ...map
}: Props): ReactNode {
  const {Map} = ports();
  const dark = useDark();
  const [following, setFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);
  // The panel shows first, so that the slow map starts knowing how much of it is covered.
  const mapShows = useDeferredValue(true, false);

  return (
    <View className="flex-1 justify-end bg-inset">
      <View className="absolute inset-0">
        {mapShows && (
          <Map
            {...map}
            dark={dark}
            frame={following ? frame : null}
            bottomInset={panelHeight}
            onGrab={() => setFollowing(false)}
          />
        )}
      </View>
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
      <MapPanel
        footer={footer}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}>
        {children}
      </MapPanel>
    </View>
  );
}
