import type { Outcome } from '../outcome';
import type { Bytes } from './files';

export type Size = { width: number; height: number };

export type Jpeg = Size & { bytes: Bytes };

export type PickedPhoto = {
  byteSize: number;
  /** The size in pixels, found without decoding. Null if the file is no picture. */
  measure(): Promise<Size | null>;
  /**
   * One baseline sRGB JPEG for each long side asked for, largest first: upright, on white, never
   * enlarged and without EXIF. Null if the picture cannot be decoded.
   */
  encode(longSides: readonly number[]): Promise<Jpeg[] | null>;
  /** Drops any copy that picking made, since it may hold a GPS position. */
  release(): Promise<void>;
};

export type PhotoSource = 'camera' | 'library';

export type PickProblem = 'cancelled' | 'cameraDenied' | 'noCamera' | 'noSpace' | 'notAPicture';

export type Photos = {
  /** A browser cannot enforce `limit`, so more may come back. */
  pick(source: PhotoSource, limit: number): Promise<Outcome<PickedPhoto[], PickProblem>>;
  /** A picture that came inside another file. */
  fromBytes(bytes: Bytes): Promise<PickedPhoto>;
  /** Reports pictures dropped on the app or pasted into it. Returns a function that stops. */
  onDropped: ((listener: (photos: PickedPhoto[]) => void) => () => void) | null;
};
