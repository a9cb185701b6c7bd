import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { LeftToRight } from '../layout/Direction';
import { Moving } from '../motion/Moving';
import { type Casting, characterSvg, drawCharacter } from './drawing';
import { svgDocument } from './paints';
import { CANVAS, type Part } from './parts';
import { Picture } from './Picture';

interface Props extends Casting {
  size?: number;
  /** What a screen reader says. Without it the drawing is passed over. */
  label?: string;
}

const frame = (size: number, label?: string): ViewProps => ({
  style: { width: size, height: size, pointerEvents: 'none' },
  ...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true }),
});

function Layer({ part, size }: { part: Part; size: number }): ReactNode {
  if (typeof part === 'string')
    return (
      <View style={{ position: 'absolute' }}>
        <Picture svg={svgDocument(part, CANVAS)} width={size} />
      </View>
    );

  const [start = 0, top = 0, side = size] = part.box?.map((length) => (length * size) / CANVAS) ?? [];
  const layers = part.parts.map((inner, index) => <Layer key={index} part={inner} size={side} />);
  return part.movement ? (
    <Moving key={part.movement} movement={part.movement} size={size}>
      {layers}
    </Moving>
  ) : (
    <View style={{ position: 'absolute', start, top, width: side, height: side }}>{layers}</View>
  );
}

/** A member of the cast, breathing and blinking. */
export function Character({ size = 160, label, ...casting }: Props): ReactNode {
  return (
    <LeftToRight {...frame(size, label)}>
      <Layer part={drawCharacter(casting)} size={size} />
    </LeftToRight>
  );
}

const stills = new Map<string, string>();

function stillOf({ condition, isDay }: Casting): string {
  const key = `${condition} ${isDay}`;
  const svg = stills.get(key) ?? characterSvg({ condition, isDay });
  stills.set(key, svg);
  return svg;
}

/** The same drawing, small and still. An unknown condition leaves a gap. */
export function WeatherIcon({ size = 32, label, ...casting }: Omit<Props, 'mood'>): ReactNode {
  return (
    <View {...frame(size, label)}>
      {casting.condition && <Picture svg={stillOf(casting)} width={size} />}
    </View>
  );
}
