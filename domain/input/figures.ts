/** A pattern for digits that are ungrouped, or grouped as 1,50,000 or 150,000. */
export const GROUPED_DIGITS = String.raw`\d+|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3}`;

/** Far above any real figure, and exact even in paise. */
export const LARGEST_FIGURE = 999_999_999_999;

export const ungrouped = (digits: string): number =>
  Number(digits.replace(/[, ]/g, ''));
