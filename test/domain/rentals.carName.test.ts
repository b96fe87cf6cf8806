import {splitCarName} from '@domain/rentals/makes';

test.each([
  ['Tata Nexon EV', 'Tata', 'Nexon EV'],
  ['Maruti Suzuki Swift', 'Maruti Suzuki', 'Swift'],
  ['MARUTI - Swift Dzire', 'MARUTI', 'Swift Dzire'],
  ['Mercedes-Benz GLS', 'Mercedes-Benz', 'GLS'],
  ['Honda', 'Honda', ''],
  ['Swift Dzire', '', 'Swift Dzire'],
  ['Minica', '', 'Minica'],
])('"%s" is the make "%s" and the model "%s"', (name, make, model) => {
  expect(splitCarName(name)).toEqual({make, model});
});
