import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';

const FADES = ['opacity-100', 'opacity-60', 'opacity-30'];

/** Stands where a list's cards will be while they load. */
export function GhostCards(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading…"
      className="gap-3 px-4">
      {FADES.map(fade => (
        <Card key={fade} className={fade}>
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-xl bg-neutral-soft" />
            <View className="h-4 w-1/3 rounded-full bg-line" />
          </View>
          <View className="h-3 w-5/6 rounded-full bg-neutral-soft" />
          <View className="h-3 w-3/5 rounded-full bg-neutral-soft" />
        </Card>
      ))}
    </View>
  );
}
