import type {ScreenTable} from './table';

export const bookingScreens: ScreenTable = {};
