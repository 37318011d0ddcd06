import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../ui/announce';
import { Button, ButtonRow } from '../../ui/Button';
import { useToast } from '../../ui/toasts';

type Props = {
  name: string;
  index: number;
  total: number;
  /** Resolves with whether it was saved. */
  onMove(step: -1 | 1): Promise<boolean>;
};

/** Reorders a list without dragging. Both buttons always stay, so that focus is never lost. */
export function MoveButtons({ name, index, total, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const move = (step: -1 | 1) => async (): Promise<void> => {
    const number = index + step + 1;
    if (number < 1) toast(t('room.order.first', { name }));
    else if (number > total) toast(t('room.order.last', { name }));
    else if (await onMove(step)) announce(t('room.order.moved', { name, number, total }));
  };
  return (
    <ButtonRow>
      <Button
        icon={ArrowUp}
        label={t('room.order.up')}
        spoken={t('room.order.upNamed', { name })}
        onPress={move(-1)}
      />
      <Button
        icon={ArrowDown}
        label={t('room.order.down')}
        spoken={t('room.order.downNamed', { name })}
        onPress={move(1)}
      />
    </ButtonRow>
  );
}
