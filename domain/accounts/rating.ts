import type {Instant} from '../time';

export interface Rated {
  /** The mean of the stars given; null with none. */
  rating: number | null;
  ratingSum: number;
  ratingCount: number;
}

/** Its id is `<orderId>_<side>`, for the side that gave it. */
export interface Rating {
  id: string;
  orderId: string;
  fromUserId: string;
  toUserId: string;
  stars: number;
  comment: string;
  createdAt: Instant;
}

export const UNRATED: Rated = {rating: null, ratingSum: 0, ratingCount: 0};

export function withStars(rated: Rated, stars: number): Rated {
  const ratingSum = rated.ratingSum + stars;
  const ratingCount = rated.ratingCount + 1;
  return {rating: ratingSum / ratingCount, ratingSum, ratingCount};
}

export const formatRating = (rating: number | null): string =>
  rating?.toFixed(1) ?? 'New';
