/** Model-labelled mends to the public data, by "Name, State". */

/** Rough figures, where GeoNames gives a whole district's people or a count long outgrown. */
export const POPULATIONS: Record<string, number> = {
  'Bilimora, Gujarat': 53_000,
  'Gorakhpur, Haryana': 13_000,
  'Gurugram, Haryana': 1_500_000,
  'Gyanpur, Uttar Pradesh': 13_000,
  'Kallakurichi, Tamil Nadu': 52_000,
  'Kanayannur, Kerala': 10_000,
  'Kochi, Kerala': 2_100_000,
  'Mulugu, Telangana': 15_000,
  'Manali, Himachal Pradesh': 35_000,
  'Noida, Uttar Pradesh': 900_000,
  'Nowrangapur, Odisha': 30_000,
  'Punasa, Madhya Pradesh': 10_000,
  'Pune, Maharashtra': 6_000_000,
  'Shahuwadi, Maharashtra': 10_000,
  'Teni, Tamil Nadu': 94_000,
};

/** Cities in their own right, though they lie within a larger one's reach. */
export const TWIN_CITIES = [
  'Howrah, West Bengal',
  'Navi Mumbai, Maharashtra',
  'Thane, Maharashtra',
];

/** Names in common use that the data lacks. */
export const OTHER_NAMES: Record<string, string[]> = {
  'Aurangabad, Maharashtra': ['Chhatrapati Sambhajinagar'],
  'Bengaluru, Karnataka': ['बेंगलुरु', 'बैंगलोर'],
  'Gurugram, Haryana': ['गुरुग्राम'],
  'Madikeri, Karnataka': ['Coorg', 'Kodagu'],
  'Puducherry, Puducherry': ['Pondy'],
  'Teni, Tamil Nadu': ['Theni'],
  'Tiruchirappalli, Tamil Nadu': ['Trichy'],
};
