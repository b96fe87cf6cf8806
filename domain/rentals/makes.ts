import type {RentalCar} from './car';

/** The makes on India's roads. A longer name stands before the one that it starts with. */
const MAKE =
  /^(audi|bmw|byd|chevrolet|citro[eë]n|datsun|fiat|force|ford|honda|hyundai|isuzu|jaguar|jeep|kia|land rover|lexus|mahindra|maruti suzuki|maruti|mercedes[ -]benz|mercedes|mg|mini|mitsubishi|nissan|renault|[sš]koda|suzuki|tata|tesla|toyota|volkswagen|volvo|vw)(?:[\s,-]+|$)/i;

/** Splits "Tata Nexon EV". Text that starts with no known make is all model, as nothing is guessed. */
export function splitCarName(name: string): Pick<RentalCar, 'make' | 'model'> {
  const [start = '', make = ''] = MAKE.exec(name) ?? [];
  return {make, model: name.slice(start.length)};
}
