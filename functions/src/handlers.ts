import type {CallableName} from '@domain/contract/callables';
import {deleteAccount, keepAccount} from './accounts/deletion';
import {setUpProfile} from './accounts/profile';
import {requestCode, verifyCode} from './accounts/signIn';
import type {Handler} from './core/server';
import {findNearby} from './matching/findNearby';
import {acceptOffer, declineOffer} from './matching/replies';
import {advanceJob} from './orders/advanceJob';
import {
  cancelOrder,
  releaseJob,
  reportNoShow,
  searchAgain,
} from './orders/backingOut';
import {payOrder} from './orders/payOrder';
import {checkPin, waivePin} from './orders/pins';
import {placeOrder} from './orders/placeOrder';
import {rateOrder} from './orders/rateOrder';
import {reportProblem} from './orders/reportProblem';
import {sendMessage} from './orders/sendMessage';
import {uploadPhoto} from './photos/uploadPhoto';
import {quote} from './pricing/quote';
import {applyAsProvider} from './providers/application';
import {goOffline, goOnline, reportPosition} from './providers/shift';
import {deleteCar, saveCar, setCarActive} from './rentals/cars';
import {approveRental, declineRental, inspectCar} from './rentals/ownerSteps';

export const HANDLERS: {[Name in CallableName]: Handler<Name>} = {
  hello: async () => null,
  requestCode,
  verifyCode,
  setUpProfile,
  deleteAccount,
  keepAccount,
  uploadPhoto,
  applyAsProvider,
  goOnline,
  goOffline,
  reportPosition,
  quote,
  findNearby,
  placeOrder,
  payOrder,
  cancelOrder,
  searchAgain,
  waivePin,
  rateOrder,
  sendMessage,
  reportProblem,
  acceptOffer,
  declineOffer,
  checkPin,
  advanceJob,
  releaseJob,
  reportNoShow,
  saveCar,
  setCarActive,
  deleteCar,
  approveRental,
  declineRental,
  inspectCar,
};
