import {isEqual} from 'es-toolkit';
import type {ReactNode} from 'react';
import {ServiceArt} from '@/shared/ui/art/ServiceArt';
import {EmptyState} from '@/shared/ui/EmptyState';
import {NO_FILTERS, type Browse} from '../model/useBrowse';

export function NoCars({city, wanted, filters, change}: Browse): ReactNode {
  if (!city) {
    return (
      <EmptyState
        picture={<ServiceArt service="rental" width={168} />}
        title="Where do you need a car?"
        message="Choose a city to see the cars that are free on your dates."
      />
    );
  }
  if (wanted.problem) {
    return (
      <EmptyState
        icon="calendar-range"
        title="When do you need it?"
        message="Change the dates above to see the cars that are free."
      />
    );
  }
  return isEqual(filters, NO_FILTERS) ? (
    <EmptyState
      icon="car-search-outline"
      title="No car is free here"
      message="Try other dates, or a city nearby."
    />
  ) : (
    <EmptyState
      icon="filter-off-outline"
      title="No free car matches"
      message="Try fewer filters, or other dates."
      action={{label: 'Clear filters', onPress: () => change(NO_FILTERS)}}
    />
  );
}
