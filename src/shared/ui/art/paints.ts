/** The drawings' own colours, which read well on light and dark grounds alike. */
export const paints = {
  crimson: '#DC2347',
  amber: '#F7B731',
  slate: '#5B82A3',
  teal: '#22A08A',
  silver: '#B9C6D2',
  glass: '#22384B',
  tyre: '#3A4856',
  hub: '#E4EBF1',
  lamp: '#FFF1BF',
  tailLamp: '#8F0024',
  carton: '#E3A964',
  white: '#FFFFFF',
  shade: '#000000',
};
