import type { Outcome } from '../outcome';

export type ScanProblem =
  'cancelled' | 'cameraDenied' | 'tooHot' | 'roomTooLarge' | 'lostTracking' | 'scanFailed';

export type ScanResult = {
  /**
   * JSON with the lists `walls`, `doors`, `windows`, `openings`, `objects` and `floors`. Each
   * element has `identifier`, `category` (a one-key object), `dimensions` and a column-major
   * `transform`, and may have `parentIdentifier` and `polygonCorners`: a subset of RoomPlan's own
   * export, so that one reader serves both.
   */
  geometry: string;
  /** The USDZ model, under `cache/`. */
  modelPath: string;
};

/** Walks a room with the depth sensor. */
export type Scanner = {
  scan(words: {
    coaching: string;
    finish: string;
    cancel: string;
  }): Promise<Outcome<ScanResult, ScanProblem>>;
};
