import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ScreenPoint } from '../../../core/scan/view';
import { lightColours } from '../../../ui/colours';
import { radius } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { pinName, type NumberedPin } from '../useRoomPins';
import { markerSize, type Marker } from './markers';
import { PinTag } from './PinTag';
import type { ViewerProps } from './types';

type Props = Pick<ViewerProps, 'size' | 'shownPin' | 'onOpenPin'> & {
  markers: readonly Marker<NumberedPin>[];
  /** The spot being chosen. */
  target: ScreenPoint | null;
  inWords(pin: NumberedPin): string;
  isBehind?(pin: NumberedPin): boolean;
};

const circle = ({ x, y }: ScreenPoint, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Pins over a picture. They are its siblings, so that a screen reader finds each one. */
export function PinLayer(props: Props): ReactNode {
  const { size, markers, target, shownPin, onOpenPin, inWords, isBehind } = props;
  const { t } = useTranslation();
  const strings = markers
    .map(({ at, tag }) => circle(at, 2) + (tag ? `M${at.x} ${at.y}L${tag.x} ${tag.y + 14}` : ''))
    .join('');
  const sight =
    target &&
    `${circle(target, 16)}${circle(target, 1.5)}M${target.x - 26} ${target.y}h16m20 0h16M${target.x} ${target.y - 26}v16m0 20v16`;

  return (
    <>
      {markers.length > 0 ? (
        <Lines size={size} path={strings} colour={lightColours.ink} width={2.5} />
      ) : null}
      {markers.map(({ pin, tag }) => {
        if (!tag) return null;
        const place = { left: tag.x - markerSize / 2, top: tag.y - markerSize / 2 };
        const look = isBehind?.(pin) ? 'behind' : pin.id === shownPin?.id ? 'shown' : 'plain';
        const drawn = <PinTag number={pin.number} look={look} />;
        return onOpenPin ? (
          <Touchable
            key={pin.id}
            aria-label={[pinName(t, pin), pin.itemName, inWords(pin)].join(', ')}
            onPress={() => onOpenPin(pin)}
            style={[styles.marker, place]}
          >
            {drawn}
          </Touchable>
        ) : (
          <View key={pin.id} style={[styles.marker, styles.untouchable, place]}>
            {drawn}
          </View>
        );
      })}
      {sight ? <Lines size={size} path={sight} colour={lightColours.danger} width={3.5} /> : null}
    </>
  );
}

type LinesProps = Pick<Props, 'size'> & { path: string; colour: string; width: number };

/** With a pale edge, to show on any photo. */
function Lines({ size, path, colour, width }: LinesProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg {...size} fill="none" strokeLinecap="round">
        <Path d={path} stroke={lightColours.card} strokeWidth={width + 3.5} />
        <Path d={path} stroke={colour} strokeWidth={width} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', borderRadius: radius },
  untouchable: { pointerEvents: 'none' },
});
