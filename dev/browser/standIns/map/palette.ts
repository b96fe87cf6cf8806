export const LIGHT = {
  land: '#E9EEF3',
  park: '#CFE8D2',
  water: '#BBDCF2',
  street: '#F9FBFD',
  road: '#FFFFFF',
  highway: '#FDEFC3',
  kerb: '#D3DCE5',
  label: '#4A5A68',
};

export type MapPalette = typeof LIGHT;

export const DARK: MapPalette = {
  land: '#131B23',
  park: '#15291F',
  water: '#11293D',
  street: '#1D2833',
  road: '#2B3947',
  highway: '#474636',
  kerb: '#0E141A',
  label: '#A3B1BD',
};
