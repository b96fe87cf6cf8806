import type {ReactNode} from 'react';
import type {ListedPlace} from '@domain/places/gazetteer';
import {SLOT_NAMES} from '@domain/places/savedPlaces';
import {forgetRecentPlaces} from '@/entities/place/model/recentPlaces';
import {fullAddress} from '@/entities/place/model/words';
import {slotIcon} from '@/entities/place/ui/slotIcon';
import {Card} from '@/shared/ui/Card';
import type {IconName} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Row';
import {Section} from '@/shared/ui/Section';
import type {PlaceSearch} from '../model/usePlaceSearch';

const ICONS: Record<ListedPlace['kind'], IconName> = {
  town: 'city-variant-outline',
  locality: 'map-marker-outline',
  airport: 'airplane',
  station: 'train',
};

const CLEAR = {label: 'Clear', onPress: forgetRecentPlaces};

export function SearchResults({
  text,
  saved,
  emptySlots,
  recent,
  listed,
  choose,
  fill,
  pinIn,
}: PlaceSearch): ReactNode {
  return (
    <>
      {saved.length + emptySlots.length > 0 && (
        <Section title="Saved">
          <Card variant="rows">
            {saved.map(({slot, name, place}) => (
              <Row
                key={slot}
                icon={slotIcon(slot)}
                tone="brand"
                title={name}
                subtitle={fullAddress(place)}
                onPress={() => choose(place)}
              />
            ))}
            {emptySlots.map(slot => (
              <Row
                key={slot}
                icon={slotIcon(slot)}
                title={`Add ${SLOT_NAMES[slot]}`}
                onPress={() => fill(slot)}
              />
            ))}
          </Card>
        </Section>
      )}
      {recent.length > 0 && (
        <Section title="Recent" action={text ? undefined : CLEAR}>
          <Card variant="rows">
            {recent.map(place => (
              <Row
                key={`${place.lat} ${place.lng} ${place.address}`}
                icon="history"
                title={place.label}
                subtitle={place.address}
                onPress={() => choose(place)}
              />
            ))}
          </Card>
        </Section>
      )}
      {listed.length > 0 && (
        <Section title="Places">
          <Card variant="rows">
            {/* Keyed by rank, so that a key press rewrites these rows and makes no new ones. */}
            {listed.map((place, rank) => (
              <Row
                key={rank}
                icon={ICONS[place.kind]}
                title={place.name}
                subtitle={
                  place.kind === 'town' || place.town === place.state
                    ? place.state
                    : `${place.town}, ${place.state}`
                }
                onPress={() => pinIn(place)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
