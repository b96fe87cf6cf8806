import {loadPlaceList} from '@/entities/place/model/placeList';

let mockLoads = 0;
jest.mock('../../domain/places/india.json', () => {
  mockLoads += 1;
  return jest.requireActual('../../domain/places/india.json');
});

test('the bundled places load when search first needs them, and not before', async () => {
  expect(mockLoads).toBe(0);

  const {searchPlaces} = await loadPlaceList();

  expect(searchPlaces('Bombay')[0].name).toBe('Mumbai');
  expect(mockLoads).toBe(1);
});
