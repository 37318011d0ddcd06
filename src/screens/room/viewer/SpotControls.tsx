import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostInstance } from 'react-native';
import type { Spot } from '../../../core/home/roomViews';
import type { Direction } from '../../../core/scan/pick';
import { useItem } from '../../../state/home';
import { announce } from '../../../ui/announce';
import { Button } from '../../../ui/Button';
import { focusableByScript, moveFocusTo } from '../../../ui/focus';
import { clearOfHole, Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useToast } from '../../../ui/toasts';
import { pinName, type NumberedPin } from '../useRoomPins';
import { Tools } from './Tools';

const arrows = { left: ArrowLeft, right: ArrowRight, up: ArrowUp, down: ArrowDown };

type Props = {
  spot: Spot | null;
  inWords(spot: Spot): string;
  /** Chooses a first spot, for someone who cannot point at one. */
  onStart(): unknown;
  /** Returns false at the edge of the picture. */
  onNudge(spot: Spot, direction: Direction): boolean;
};

/** Says where the chosen spot is, and moves it in small steps. */
export function SpotControls({ spot, inWords, onStart, onNudge }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const toast = useToast();
  const description = useRef<HostInstance>(null);
  const startWasPressed = useRef(false);
  const words = spot && inWords(spot);
  useEffect(() => {
    if (!words) return;
    // The button that had the focus has gone.
    if (startWasPressed.current) moveFocusTo(description.current);
    else announce(words);
    startWasPressed.current = false;
  }, [spot, words]);

  if (!spot) {
    return (
      <Button
        kind="quiet"
        icon={Crosshair}
        label={t('room.pin.withButtons')}
        onPress={() => ((startWasPressed.current = true), onStart())}
      />
    );
  }
  return (
    <>
      <Tools
        tools={(['left', 'right', 'up', 'down'] as const).map((direction) => ({
          icon: arrows[direction],
          label: t(`room.pin.direction.${direction}`),
          spoken: t(`room.pin.nudgeSpoken.${direction}`),
          onPress: () => onNudge(spot, direction) || toast(t('room.pin.atEdge')),
        }))}
      />
      <Tag>
        <Text ref={description} colour={colours.onTag} style={clearOfHole} {...focusableByScript}>
          {words}
        </Text>
      </Tag>
    </>
  );
}

/** The answer to "Show pin". */
export function ShownPin({ pin, words }: { pin: NumberedPin; words: string }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const whereText = useItem(pin.itemId)?.whereText;
  useEffect(() => announce(`${pin.itemName}. ${words}`), [pin.itemName, words]);
  return (
    <Tag>
      <Text kind="small" colour={colours.onTag} style={clearOfHole}>
        {pinName(t, pin)}
      </Text>
      <Text face="bold" colour={colours.onTag} style={clearOfHole}>
        {pin.itemName}
      </Text>
      {whereText ? <Text colour={colours.onTag}>{whereText}</Text> : null}
      <Text colour={colours.onTag}>{words}</Text>
    </Tag>
  );
}
