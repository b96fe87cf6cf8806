const light = {
  header: '#CC0033',
  action: '#CC0033',
  go: '#15803D',
  page: '#F4F7FA',
  inset: '#E9EEF3',
  card: '#FFFFFF',
  line: '#DDE4EA',
  outline: '#8494A2',
  star: '#D68400',
  ink: '#1F2D38',
  muted: '#5B6873',
  inverse: '#FFFFFF',
  info: '#42627D',
  'info-soft': '#E8EFF5',
  brand: '#A6002A',
  'brand-soft': '#FCEBEF',
  success: '#166534',
  'success-soft': '#E3F5E9',
  warning: '#704500',
  'warning-soft': '#FFF7E6',
  danger: '#A6002A',
  'danger-soft': '#FCEBEF',
};

export type Palette = typeof light;

const dark: Palette = {
  header: '#8A263C',
  action: '#B52A48',
  go: '#15803D',
  page: '#080C10',
  inset: '#111820',
  card: '#161F28',
  line: '#2B3845',
  outline: '#617383',
  star: '#F2B544',
  ink: '#F2F5F7',
  muted: '#96A3AE',
  inverse: '#FFFFFF',
  info: '#7E9BB3',
  'info-soft': '#1F2C38',
  brand: '#FF91A8',
  'brand-soft': '#351923',
  success: '#7EDFA3',
  'success-soft': '#122C1E',
  warning: '#FFD98A',
  'warning-soft': '#2A2112',
  danger: '#FF91A8',
  'danger-soft': '#351923',
};

/** Each token is also a Tailwind colour: `bg-card`, `text-muted`, `border-line`. */
export const palettes = {light, dark};
