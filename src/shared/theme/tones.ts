/** The class that colours text in each tone. */
export const inks = {
  ink: 'text-ink',
  muted: 'text-muted',
  inverse: 'text-inverse',
  neutral: 'text-neutral',
  info: 'text-info',
  brand: 'text-brand',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

/** The pastel ground on which text of the same tone stays readable. */
export const pastels = {
  neutral: 'bg-neutral-soft',
  info: 'bg-info-soft',
  brand: 'bg-brand-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
};

export type Ink = keyof typeof inks;
export type Tone = keyof typeof pastels;
