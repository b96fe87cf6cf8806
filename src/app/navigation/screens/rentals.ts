import type {ScreenTable} from './table';

export const rentalScreens: ScreenTable = {};
