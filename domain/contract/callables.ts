import * as yup from 'yup';
import type {Quote} from '../fares/quote';
import {parseCode} from '../input/code';
import {parsePhone} from '../input/phone';
import {LIMITS, TEXT_LIMITS} from '../limits';
import {JOB_STEPS} from '../orders/jobSteps';
import {PAY_METHODS} from '../orders/order';
import {PHOTO_PURPOSES} from '../photo';
import {WORKER_KINDS} from '../providers/provider';
import type {VehicleClass} from '../providers/vehicle';
import type {Instant} from '../time';
import {booking, trip} from './booking';
import {choice, flag, id, instant, point, typed} from './fields';
import {
  applicationForm,
  carForm,
  inspectionForm,
  messageForm,
  profileForm,
  ratingForm,
  reportForm,
} from './forms';

export const REGION = 'asia-south1';

const nothing = yup.object({});
const order = yup.object({orderId: id});
const car = yup.object({carId: id});
const optionalId = id.nullable().default(null);
const phone = typed(parsePhone);
/** The amount that the user saw. The server refuses rather than take more. */
const shown = yup.number().integer().min(0).required();
const position = point.shape({kind: choice(WORKER_KINDS), mocked: flag});

/** Every callable and what it takes. Each is safe to send twice. */
export const CALLABLES = {
  /** Answers with nothing but the server's time. */
  hello: nothing,
  requestCode: yup.object({phone}),
  verifyCode: yup.object({phone, code: typed(parseCode)}),
  /** Sets the name and adds the roles. Everyone is a customer too. */
  setUpProfile: profileForm,
  deleteAccount: nothing,
  /** Calls off a deletion that is waiting for money to be settled. */
  keepAccount: nothing,
  uploadPhoto: yup.object({
    photoKey: id,
    purpose: choice(PHOTO_PURPOSES),
    orderId: optionalId,
    dataUrl: yup
      .string()
      .max(
        TEXT_LIMITS.photo,
        'This photo is too large. The limit is about 650 KB.',
      )
      .required(),
  }),

  applyAsProvider: applicationForm,
  goOnline: position,
  goOffline: nothing,
  reportPosition: position,

  /** Give the draft's `orderId`, so that fees which it already carries still count. */
  quote: yup.object({trip, orderId: optionalId}),
  findNearby: point,
  /** The same id with another booking edits the order, until it is paid. */
  placeOrder: order.shape({booking, total: shown}),
  payOrder: order.shape({method: choice(PAY_METHODS), total: shown}),
  cancelOrder: order.shape({fee: shown}),
  /** Drops a provider who has gone silent. */
  searchAgain: order,
  waivePin: order,
  rateOrder: order.concat(ratingForm),
  sendMessage: order.concat(messageForm).shape({messageId: id}),
  reportProblem: order.concat(reportForm).shape({reportId: id}),

  acceptOffer: order,
  declineOffer: order,
  checkPin: order.shape({
    pin: typed(given => parseCode(given, LIMITS.pinDigits)),
  }),
  advanceJob: order.shape({
    step: choice(JOB_STEPS),
    /** When it really happened, which may be long before it is sent. */
    at: instant,
    /** The photo itself may follow later. */
    photoKey: optionalId,
    /** There was no network to check the PIN with. */
    pinSkipped: flag,
  }),
  releaseJob: order,
  reportNoShow: order,

  saveCar: car.concat(carForm),
  setCarActive: car.shape({active: yup.boolean().required()}),
  deleteCar: car,
  approveRental: order,
  /** The owner declines a request, or cancels an approved rental. */
  declineRental: order,
  inspectCar: order
    .concat(inspectionForm)
    .shape({stage: choice(['handover', 'return'])}),
};

export type CallableName = keyof typeof CALLABLES;

/** These need no sign-in. */
export const PUBLIC_CALLABLES: readonly CallableName[] = [
  'hello',
  'requestCode',
  'verifyCode',
];

interface Replies {
  requestCode: {resendAt: Instant};
  verifyCode: {token: string};
  deleteAccount: {outcome: 'deleted' | 'waiting'};
  quote: Quote;
  /** Rough minutes to the pick-up for each class; null with none near. */
  findNearby: Record<VehicleClass, number | null>;
  /** With `unknown` the gateway hasn't answered: the server keeps asking, and the order shows the result. */
  payOrder: {outcome: 'confirmed' | 'declined' | 'unknown'};
}

export type Input<Name extends CallableName> = yup.InferType<
  (typeof CALLABLES)[Name]
>;
export type Reply<Name extends CallableName> = Name extends keyof Replies
  ? Replies[Name]
  : unknown;

/** Every answer carries the server's time, which the phone's countdowns follow. */
export interface Envelope<Name extends CallableName> {
  now: Instant;
  reply: Reply<Name>;
}
