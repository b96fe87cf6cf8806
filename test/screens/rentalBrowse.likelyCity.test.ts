import {renderHook, waitFor} from '@testing-library/react-native';
import {useRentalSearch} from '@/entities/order/model/drafts';
import {rememberPlaces} from '@/entities/place/model/recentPlaces';
import {useLikelyCity} from '@/features/rental-browse/model/useLikelyCity';
import {installPorts} from '@/shared/ports/ports';
import {memoryStore} from '../support/memoryStore';

const bengaluru = {lat: 12.9716, lng: 77.5946};
const mysuru = {label: 'Palace', address: '', lat: 12.3052, lng: 76.6552};

test.each([
  ['where the customer is', {fix: bengaluru}, 'Bengaluru, Karnataka'],
  ['there, with location denied', {fault: 'denied'}, 'Mysuru, Karnataka'],
])('after a trip to Mysuru, browse opens %s', async (_, reading, city) => {
  installPorts({storage: memoryStore(), location: {read: async () => reading}});
  useRentalSearch.setState({city: null});
  rememberPlaces([mysuru]);

  renderHook(useLikelyCity);

  await waitFor(() => expect(useRentalSearch.getState().city).toBe(city));
});
