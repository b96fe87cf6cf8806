import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {SavedPlace} from '@domain/places/place';
import {
  freeSlot,
  isFixedSlot,
  NO_FREE_SLOT,
  SLOT_NAMES,
  SLOTS,
} from '@domain/places/savedPlaces';
import {fullAddress} from '@/entities/place/model/words';
import {slotIcon} from '@/entities/place/ui/slotIcon';
import {useOnline} from '@/shared/connectivity/connectivity';
import {Loaded} from '@/shared/firebase/Loaded';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {Notice} from '@/shared/ui/Notice';
import {Row} from '@/shared/ui/Row';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {usePlaceBook, type PlaceBook} from '../model/usePlaceBook';

interface SlotProps {
  slot: string;
  held: SavedPlace | undefined;
  book: PlaceBook;
}

function Slot({slot, held, book}: SlotProps): ReactNode {
  const row = {icon: slotIcon(slot), onPress: () => book.edit(slot)};
  if (!held) {
    return (
      isFixedSlot(slot) && <Row {...row} title={`Add ${SLOT_NAMES[slot]}`} />
    );
  }
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          {...row}
          tone="brand"
          title={held.name}
          subtitle={fullAddress(held.place)}
          trailing={false}
        />
      </View>
      <IconButton
        icon="delete-outline"
        label={`Remove ${held.name}`}
        className="-mr-3"
        onPress={() => book.askToRemove(held)}
      />
    </View>
  );
}

export function SavedPlacesScreen(): ReactNode {
  const book = usePlaceBook();
  const online = useOnline();
  const free = freeSlot(book.saved.data ?? []);
  const footer = free ? (
    <Button
      icon="plus"
      label="Add a place"
      disabled={!online}
      onPress={() => book.edit(free)}
    />
  ) : (
    <Notice message={NO_FREE_SLOT} />
  );

  return (
    <Loaded live={book.saved}>
      {places => (
        <Screen footer={footer}>
          <Text tone="muted">Each is one tap away whenever you book.</Text>
          <Card variant="rows">
            {SLOTS.map(slot => (
              <Slot
                key={slot}
                slot={slot}
                held={places.find(each => each.slot === slot)}
                book={book}
              />
            ))}
          </Card>
          <ConfirmSheet
            {...book.removal}
            icon="delete-outline"
            message="Your past orders stay as they are."
            confirmLabel="Remove"
            disabled={!online}
          />
        </Screen>
      )}
    </Loaded>
  );
}
