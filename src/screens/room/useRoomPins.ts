import type { TFunction } from 'i18next';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { pinsInRoom } from '../../core/home/pins';
import type { Pin } from '../../core/home/types';
import { itemsAtom, pinsAtom } from '../../state/home';

export type NumberedPin = Pin & { number: number; itemName: string };

export function useRoomPins(roomId: string): NumberedPin[] {
  const pins = useAtomValue(pinsAtom);
  const items = useAtomValue(itemsAtom);
  return useMemo(
    () =>
      pinsInRoom({ pins }, roomId).map((pin, index) => ({
        ...pin,
        number: index + 1,
        itemName: items.get(pin.itemId)?.name ?? '',
      })),
    [pins, items, roomId],
  );
}

export function pinName(t: TFunction, { number, label }: NumberedPin): string {
  return label ? t('room.pin.labelled', { number, label }) : t('room.pin.numbered', { number });
}
