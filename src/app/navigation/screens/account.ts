import type {ScreenTable} from './table';

export const accountScreens: ScreenTable = {};
