import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spot } from '../../../core/home/roomViews';
import type { Direction } from '../../../core/scan/pick';
import { announce } from '../../../ui/announce';
import { Button } from '../../../ui/Button';
import { clearOfHole, Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useToast } from '../../../ui/toasts';
import type { OnPress } from '../../../ui/Touchable';
import { pinName, type NumberedPin } from '../useRoomPins';
import { Tools } from './Tools';

const arrows = { left: ArrowLeft, right: ArrowRight, up: ArrowUp, down: ArrowDown };

type NudgeProps = {
  spot: Spot;
  words: string;
  /** Returns false at the edge of the picture. */
  onNudge(direction: Direction): boolean;
};

/** Says where the chosen spot is, and moves it in small steps. */
export function Nudges({ spot, words, onNudge }: NudgeProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  useEffect(() => announce(words), [spot, words]);
  return (
    <>
      <Tools
        tools={(['left', 'right', 'up', 'down'] as const).map((direction) => ({
          icon: arrows[direction],
          label: t(`room.pin.direction.${direction}`),
          spoken: t(`room.pin.nudgeSpoken.${direction}`),
          onPress: () => onNudge(direction) || toast(t('room.pin.atEdge')),
        }))}
      />
      <Text face="bold">{words}</Text>
    </>
  );
}

export function StartWithButtons({ onPress }: { onPress: OnPress }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button kind="quiet" icon={Crosshair} label={t('room.pin.withButtons')} onPress={onPress} />
  );
}

/** The answer to "Show pin". */
export function ShownPin({ pin, words }: { pin: NumberedPin; words: string }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  useEffect(() => announce(`${pin.itemName}. ${words}`), [pin.itemName, words]);
  return (
    <Tag>
      <Text kind="small" colour={colours.onTag} style={clearOfHole}>
        {pinName(t, pin)}
      </Text>
      <Text face="bold" colour={colours.onTag} style={clearOfHole}>
        {pin.itemName}
      </Text>
      <Text colour={colours.onTag}>{words}</Text>
    </Tag>
  );
}
