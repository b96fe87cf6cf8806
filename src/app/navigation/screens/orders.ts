import type {ScreenTable} from './table';

export const orderScreens: ScreenTable = {};
