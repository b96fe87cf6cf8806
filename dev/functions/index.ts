import {onRequest, type HttpsFunction} from 'firebase-functions/https';
import {REGION} from '@domain/contract/callables';
import {createFunctions} from '../../functions/src/createFunctions';
import {localVendors} from './vendors';

const functions = createFunctions({...localVendors, clock: Date.now});

module.exports = {
  ...functions,
  // The emulator gives each function worker processes of its own, which for
  // three dozen callables is gigabytes. Reached through this one, they share.
  callables: onRequest({region: REGION}, (request, response) =>
    (functions[request.path.slice(1)] as HttpsFunction)(request, response),
  ),
};
