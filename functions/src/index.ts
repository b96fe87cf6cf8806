import {createFunctions} from './createFunctions';
import {vendors} from './vendors';

// Firebase deploys one function for each key of the module's exports.
module.exports = createFunctions({...vendors, clock: Date.now});
