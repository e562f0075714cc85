import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { drawingColors } from '../../theme';

/** SVG paths in a 120 × 120 view box, in paint order. A path without `fill` is only stroked. */
export type Drawing = readonly { d: string; fill?: keyof typeof drawingColors }[];

interface LineDrawingProps {
  drawing: Drawing;
  size: number | `${number}%`;
}

export const LineDrawing = memo(function LineDrawing({
  drawing,
  size,
}: LineDrawingProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 120 120"
      stroke={drawingColors.stroke}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {drawing.map(({ d, fill }, index) => (
        <Path key={index} d={d} fill={fill ? drawingColors[fill] : 'none'} />
      ))}
    </Svg>
  );
});
