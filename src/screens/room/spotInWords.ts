import type { TFunction } from 'i18next';
import type { Description } from '../../core/scan/describe';

/** Such as "Low on the wall, next to the sink". */
export function spotInWords(t: TFunction, { place, neighbour }: Description): string {
  const where = placeInWords(t, place);
  if (!neighbour) return where;
  return t(`room.spot.${neighbour.relation}`, {
    place: where,
    thing: t(`room.spot.the.${neighbour.kind}`),
  });
}

function placeInWords(t: TFunction, place: Description['place']): string {
  if ('of' in place) return t(`room.spot.${place.on}`, { thing: t(`room.spot.the.${place.of}`) });
  return 'height' in place ? t(`room.spot.${place.on}.${place.height}`) : t('room.spot.floor');
}

export function photoSpotInWords(t: TFunction, { x, y }: { x: number; y: number }): string {
  const row = y < 1 / 3 ? 'top' : y > 2 / 3 ? 'bottom' : 'middle';
  const column = x < 1 / 3 ? 'left' : x > 2 / 3 ? 'right' : 'middle';
  return t(`room.spot.inPhoto.${row}.${column}`);
}
