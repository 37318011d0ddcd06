import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { lightColours } from '../../../ui/colours';
import { faces } from '../../../ui/faces';
import { markerSize } from './markers';

type Props = {
  number: number;
  /** `behind` is a pin whose spot cannot be seen from here. */
  look?: 'plain' | 'shown' | 'behind';
  size?: number;
};

const outline = 'M12 3h24a5 5 0 0 1 5 5v24L28 45h-8L7 32V8a5 5 0 0 1 5-5Z';

/** A numbered manila tag, hole down. It stands on pictures, so it is the same in dark mode. */
export const PinTag = memo(function PinTag({
  number,
  look = 'plain',
  size = markerSize,
}: Props): ReactNode {
  const { tag, onTag, card, primary, onPrimary } = lightColours;
  const [fill, ink] = { plain: [tag, onTag], shown: [primary, onPrimary], behind: [card, onTag] }[
    look
  ];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={outline} fill="none" stroke={card} strokeWidth={5} strokeLinejoin="round" />
        <Path
          d={outline}
          fill={fill}
          stroke={onTag}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={look === 'behind' ? '4 3' : undefined}
        />
        <Circle cx={24} cy={38} r={2.6} fill={card} stroke={ink} strokeWidth={1.4} />
        <SvgText
          x={24}
          y={28}
          fill={ink}
          fontFamily={faces.bold.fontFamily}
          fontSize={number > 99 ? 16 : 23}
          textAnchor="middle"
        >
          {String(number)}
        </SvgText>
      </Svg>
    </View>
  );
});
