import {DAY, HOUR, MINUTE, SECOND} from './time';

/** The most characters in each kind of text. */
export const TEXT_LIMITS = {
  title: 40,
  name: 60,
  /** Leaves room in a label for the longest town's name. */
  area: 70,
  label: 120,
  address: 200,
  notes: 300,
  comment: 300,
  message: 500,
  report: 1000,
  photo: 900_000,
} as const;

export const LIMITS = {
  shortestTripMetres: 100,
  townKm: 100,
  outstationKm: 3500,
  searchMetres: 5000,
  noShowMetres: 300,
  openOrders: 20,
  savedPlaces: 20,
  slotsPerDay: 6,
  cars: 20,
  carPhotos: 6,
  carFromCityKm: 40,
  requestsPerCar: 50,
  rentalDays: 90,
  rentalDaysAhead: 365,
  photoPixels: 1280,
  codeGuesses: 5,
  pinDigits: 4,
  pinGuesses: 5,
  messagesPerOrder: 200,
} as const;

export const TIMES = {
  offer: 30 * SECOND,
  search: 3 * MINUTE,
  lookAgain: 3 * SECOND,
  ping: 5 * SECOND,
  heartbeat: 30 * SECOND,
  idleSilence: 2 * MINUTE,
  jobSilence: 10 * MINUTE,
  noShow: 10 * MINUTE,
  unpaid: 30 * MINUTE,
  lead: 30 * MINUTE,
  furthestAhead: 30 * DAY,
  slot: 15 * MINUTE,
  rentalRequest: 12 * HOUR,
  earlyHandover: 12 * HOUR,
  lateHandover: HOUR,
  code: 5 * MINUTE,
  resend: 30 * SECOND,
  keepPings: 7 * DAY,
  keepMessages: 30 * DAY,
} as const;

interface Pace {
  most: number;
  per: number;
  /** Begins the refusal: "… Try again in 5 minutes." */
  excess: string;
}

/** How often one person, number or address may do each thing. */
export const PACES = {
  resend: {most: 1, per: TIMES.resend, excess: 'A code was sent just now.'},
  codes: {
    most: 5,
    per: HOUR,
    excess: 'This number has had 5 codes in an hour.',
  },
  codesFromAddress: {
    most: 300,
    per: HOUR,
    excess: 'Too many codes were asked for from this network.',
  },
  wrongCodes: {
    most: 15,
    per: DAY,
    excess: 'This number has had 15 wrong codes in a day.',
  },
  orders: {most: 60, per: HOUR, excess: 'You can confirm 60 orders an hour.'},
  nearby: {
    most: 120,
    per: HOUR,
    excess: 'You can look for nearby vehicles 120 times an hour.',
  },
  messages: {
    most: 30,
    per: MINUTE,
    excess: 'You can send 30 messages a minute.',
  },
  photos: {most: 200, per: DAY, excess: 'You can add 200 photos a day.'},
  listings: {
    most: 60,
    per: HOUR,
    excess: 'You can save a car 60 times an hour.',
  },
  applications: {most: 20, per: DAY, excess: 'You can apply 20 times a day.'},
  reports: {most: 20, per: DAY, excess: 'You can report 20 problems a day.'},
} as const satisfies Record<string, Pace>;
