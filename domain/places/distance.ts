/** "350 m" or "1.2 km". */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** For a way by road, which is known to the nearest 0.1 km. */
export const formatAway = (km: number): string =>
  km === 0 ? 'Close by' : `${formatDistance(km * 1000)} away`;
