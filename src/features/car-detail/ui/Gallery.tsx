import {useState, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {StoredPhoto} from '@/entities/photo/ui/StoredPhoto';
import {Badge} from '@/shared/ui/Badge';

/** Runs edge to edge. A photo loads in full only once it has been swiped to. */
export function Gallery({photoKeys}: {photoKeys: string[]}): ReactNode {
  const {width} = useWindowDimensions();
  const [shown, setShown] = useState(0);
  const [furthest, setFurthest] = useState(0);
  return (
    <View className="-mx-4 -mt-4">
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) => {
          const page = Math.round(nativeEvent.contentOffset.x / width);
          setShown(page);
          setFurthest(before => Math.max(before, page));
        }}>
        {photoKeys.map((key, index) => (
          <View key={key} style={{width}}>
            <StoredPhoto
              photoKey={key}
              label={`Photo ${index + 1} of ${photoKeys.length}`}
              full={index <= furthest}
              className="aspect-[16/10] w-full rounded-none"
            />
          </View>
        ))}
      </ScrollView>
      {photoKeys.length > 1 && (
        <Badge
          icon="image-multiple-outline"
          label={`${shown + 1} of ${photoKeys.length}`}
          className="pointer-events-none absolute bottom-3 right-4 bg-card"
        />
      )}
    </View>
  );
}
