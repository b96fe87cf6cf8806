import {accountScreens} from './account';
import {bookingScreens} from './booking';
import {orderScreens} from './orders';
import {rentalScreens} from './rentals';
import type {ScreenTable} from './table';
import {workScreens} from './work';

const tables = [
  accountScreens,
  bookingScreens,
  orderScreens,
  rentalScreens,
  workScreens,
];

export const screens: Required<ScreenTable> = {
  homes: Object.assign({}, ...tables.map(table => table.homes)),
  drawer: Object.assign({}, ...tables.map(table => table.drawer)),
  stack: Object.assign({}, ...tables.map(table => table.stack)),
};
