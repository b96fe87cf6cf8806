import type {ScreenTable} from './table';

export const workScreens: ScreenTable = {};
