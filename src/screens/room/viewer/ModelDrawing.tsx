import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { Label } from '../../../core/scan/labels';
import { paint } from '../../../core/scan/paint';
import { palettes } from '../../../core/scan/palette';
import type { View } from '../../../core/scan/view';
import { faces } from '../../../ui/faces';
import { useTheme } from '../../../ui/theme';

/** Shapes are placed to this fraction of a point. */
const fineness = 8;

type Props = { view: View; labels: readonly Label[]; fontSize: number };

export function ModelDrawing({ view, labels, fontSize }: Props): ReactNode {
  const { colours, dark } = useTheme();
  const names = labels.map(({ x, y, text }, index) => (
    <SvgText key={index} x={x} y={y + fontSize / 3}>
      {text}
    </SvgText>
  ));
  return (
    <Svg {...view.size} strokeLinejoin="round" strokeLinecap="round">
      <Shapes view={view} dark={dark} />
      <G fontFamily={faces.bold.fontFamily} fontSize={fontSize} textAnchor="middle">
        <G fill={colours.card} stroke={colours.card} strokeWidth={fontSize / 4}>
          {names}
        </G>
        <G fill={colours.ink}>{names}</G>
      </G>
    </Svg>
  );
}

const Shapes = memo(function Shapes({ view, dark }: { view: View; dark: boolean }): ReactNode {
  const shapes = paint(
    { ...view, scale: view.scale * fineness },
    dark ? palettes.dark : palettes.light,
  );
  return (
    <G transform={`scale(${1 / fineness})`} strokeWidth={0.8 * fineness}>
      {shapes.map(({ path, fill, stroke }, index) => (
        <Path key={index} d={path} fill={fill} stroke={stroke} />
      ))}
    </G>
  );
});
