/** Low for an Indian city, so that its reach takes in the outer suburbs. */
const PEOPLE_PER_SQUARE_KM = 5500;

/** How far from its centre a town of this size extends. */
export const reachMetres = (population: number): number =>
  1000 * Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);
