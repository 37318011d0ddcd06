import type { SnapshotName } from './names';

const latestKept = 3;

/** A period is named by the start of a timestamp: `2027-01-06` or `2027-01`. */
const periods = [
  { nameLength: 10, kept: 7 },
  { nameLength: 7, kept: 12 },
];

/**
 * Of snapshots given highest number first: the latest three, and the last of each of the latest
 * 7 days and 12 months that have one. Today's date plays no part, so a wrong clock erases nothing.
 */
export function snapshotsToKeep(snapshots: readonly SnapshotName[]): Set<SnapshotName> {
  const kept = new Set(snapshots.slice(0, latestKept));
  for (const period of periods) {
    const seen = new Set<string>();
    for (const snapshot of snapshots) {
      const name = snapshot.madeAt.slice(0, period.nameLength);
      if (seen.has(name) || seen.size === period.kept) continue;
      seen.add(name);
      kept.add(snapshot);
    }
  }
  return kept;
}
