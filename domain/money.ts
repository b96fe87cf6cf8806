/** Always a whole number. */
export type Paise = number;

const indian = new Intl.NumberFormat('en-IN');

/** "₹1,50,000" or "₹19.50". */
export function formatRupees(amount: Paise): string {
  const size = Math.abs(amount);
  const paise = size % 100;
  const fraction = paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`;
  return `${amount < 0 ? '−' : ''}₹${indian.format(Math.floor(size / 100))}${fraction}`;
}

export const percentOf = (amount: Paise, percent: number): Paise =>
  Math.round((amount * percent) / 100);

/** What is left of a fare after the platform's 20%. */
export const providerShare = (fare: Paise): Paise => percentOf(fare, 80);
