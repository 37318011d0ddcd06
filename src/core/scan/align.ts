// Finds how an earlier scan of a room lies in a new one, or says that it cannot be sure.
import { ok, refuse, type Outcome } from '../outcome';
import {
  endsOf,
  floorLevel,
  longestWalls,
  type Element,
  type Kind,
  type RoomScan,
} from './elements';
import {
  carried,
  matches,
  motionTaking,
  reversed,
  tightened,
  type Match,
  type Motion,
  type Sample,
} from './motion';
import { edgesOf } from './polygons';
import { between, flatDistance, sum, type Flat } from './vectors';

const mostWalls = 40;
const samplesPerScan = 70;
const guessesRefined = 16;

/** Walls this near each other, in metres, are the same wall. */
const sameWall = 0.15;
/** The least share of each scan's walls that the other must have too, and their mean distance. */
const leastOverlap = 0.7;
const loosestFit = 0.05;
/** Fits whose overlaps are this close are not told apart by their walls. */
const closeOverlap = 0.12;
/** Motions that put no wall farther apart than this, in metres, are the same answer. */
const sameAnswer = 0.25;
/** The metres of wall that must run across the rest, or the scan could slide along them. */
const leastCrossWall = 0.4;

/** People move these, so it takes three of them to count as much as a door or a sink. */
const loose: readonly Kind[] = [
  'bed',
  'chair',
  'furniture',
  'sofa',
  'storage',
  'table',
  'television',
];
const fixedWeight = 3;

type Fit = { motion: Motion; found: Match[]; overlap: number };

export function alignScans(from: RoomScan, to: RoomScan): Outcome<Motion, 'poorFit' | 'ambiguous'> {
  const fits = fitsOf(from, to);
  const bestOverlap = Math.max(...fits.map(({ overlap }) => overlap));
  // Two scans that missed different walls of a plain room overlap best the wrong way round.
  const doubt = closeOverlap + Math.max(missedShare(from), missedShare(to));
  const [best, rival] = fits
    .filter(({ overlap }) => overlap >= bestOverlap - doubt)
    .map((fit) => ({ ...fit, evidence: evidenceFor(fit.motion, from, to) }))
    .sort((a, b) => b.evidence - a.evidence);
  if (!best || best.overlap < leastOverlap) return refuse('poorFit');

  const looseness = sum(best.found, ({ apart, length }) => apart * length) / lengthOf(best.found);
  // Another room of the same size has its doors and windows in other places.
  const gapsDisagree =
    Math.min(from.gaps.length, to.gaps.length) > 2 * shared(best.motion, from.gaps, to.gaps).length;
  if (looseness > loosestFit || gapsDisagree) return refuse('poorFit');
  if (rival && best.evidence - rival.evidence < fixedWeight) return refuse('ambiguous');
  if (crossWall(best.found) < leastCrossWall) return refuse('ambiguous');
  return ok({ ...best.motion, y: floorLevel(to) - floorLevel(from) });
}

/** The floor's edge that has no wall, as a share of the walls that there are. */
function missedShare({ walls, floors }: RoomScan): number {
  const edge = sum(floors.flatMap(edgesOf), ([a, b]) => flatDistance(a, b));
  return Math.max(0, edge / sum(walls, ({ width }) => width) - 1);
}

/** Every distinct way in which the walls fit well. */
function fitsOf(from: RoomScan, to: RoomScan): Fit[] {
  const [fromWalls, toWalls] = [longestWalls(from, mostWalls), longestWalls(to, mostWalls)];
  const [fromSamples, toSamples] = [samplesOf(fromWalls), samplesOf(toWalls)];
  const corners = fromWalls.slice(0, 4).flatMap(endsOf);
  const distinct = <Each extends { motion: Motion }>(ranked: Each[]): Each[] => {
    const kept: Each[] = [];
    for (const each of ranked) {
      const isSame = ({ motion }: Each): boolean =>
        corners.every(
          (at) => flatDistance(carried(motion, at), carried(each.motion, at)) < sameAnswer,
        );
      if (kept.length < guessesRefined && !kept.some(isSame)) kept.push(each);
    }
    return kept;
  };

  const fewSamples = fromSamples.filter((_, index) => index % 3 === 0);
  const guesses = fromWalls
    .slice(0, 4)
    .flatMap((a) => toWalls.slice(0, 8).flatMap((b) => guessesFor(a, b)))
    .map((motion) => ({
      motion,
      length: lengthOf(matches(fewSamples, motion, toWalls, sameWall * 2)),
    }))
    .sort((a, b) => b.length - a.length);

  const fits = distinct(guesses).map(({ motion }): Fit => {
    for (const reach of [0.5, 0.3, sameWall, sameWall]) {
      motion = tightened(motion, matches(fromSamples, motion, toWalls, reach));
    }
    const found = matches(fromSamples, motion, toWalls, sameWall);
    const foundBack = matches(toSamples, reversed(motion), fromWalls, sameWall);
    const overlap = Math.min(
      lengthOf(found) / lengthOf(fromSamples),
      lengthOf(foundBack) / lengthOf(toSamples),
    );
    return { motion, found, overlap };
  });
  return distinct(fits.sort((a, b) => b.overlap - a.overlap));
}

function lengthOf(stretches: readonly { length: number }[]): number {
  return sum(stretches, ({ length }) => length);
}

function samplesOf(walls: readonly Element[]): Sample[] {
  const step = sum(walls, ({ width }) => width) / samplesPerScan;
  return walls.flatMap((wall) => {
    const count = Math.ceil(wall.width / step);
    return Array.from({ length: count }, (_, index) => ({
      ...between(...endsOf(wall), (index + 0.5) / count),
      along: wall.along,
      length: wall.width / count,
    }));
  });
}

function angleOf({ x, z }: Flat): number {
  return Math.atan2(z, x);
}

/** Lays one wall on another, either way round, meeting at the middle or at one end. */
function guessesFor(a: Element, b: Element): Motion[] {
  const turn = angleOf(b.along) - angleOf(a.along);
  return [0, 0.5, 1].flatMap((share) => {
    const from = between(...endsOf(a), share);
    return [
      motionTaking(from, between(...endsOf(b), share), turn),
      motionTaking(from, between(...endsOf(b), 1 - share), turn + Math.PI),
    ];
  });
}

/** The things that the new scan has in the same place, of the same kind and about the same size. */
function shared(motion: Motion, from: readonly Element[], to: readonly Element[]): Element[] {
  // An open door is often scanned as an opening.
  const kindOf = ({ kind }: Element): Kind => (kind === 'opening' ? 'door' : kind);
  return from.filter((a) => {
    const at = carried(motion, a.centre);
    return to.some(
      (b) =>
        kindOf(a) === kindOf(b) &&
        flatDistance(at, b.centre) < 0.35 &&
        Math.abs(a.width - b.width) < 0.5,
    );
  });
}

function evidenceFor(motion: Motion, from: RoomScan, to: RoomScan): number {
  const things = ({ gaps, furniture }: RoomScan): Element[] =>
    [...gaps, ...furniture].slice(0, 200);
  return sum(shared(motion, things(from), things(to)), ({ kind }) =>
    loose.includes(kind) ? 1 : fixedWeight,
  );
}

/** The matched wall in the direction that has least: the smaller eigenvalue of their directions. */
function crossWall(found: readonly Match[]): number {
  const doubled = (part: (angle: number) => number): number =>
    sum(found, ({ wall, length }) => length * part(2 * angleOf(wall.along)));
  return (lengthOf(found) - Math.hypot(doubled(Math.cos), doubled(Math.sin))) / 2;
}
