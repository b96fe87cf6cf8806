export type PhotoSource = 'camera' | 'library';

/** A JPEG data URL: upright, without EXIF, at most 1280 px on its longer side. */
export type Picked =
  {dataUrl: string} | {fault: 'denied' | 'unavailable' | 'not_a_picture'};

export interface CameraPort {
  /** One result for each picture chosen, so none if the user backed out. */
  pick(source: PhotoSource, most: number): Promise<Picked[]>;
}
