const PRECISION_MS = 500;

export interface Span {
  from: number;
  to: number;
}

export interface Crossing {
  time: number;
  rising: boolean;
}

/** A height above some line at a time; positive is above. */
export type Height = (ms: number) => number;

/** When a height passes zero, by bisection. It must do so at most once between two knots. */
export function crossings(height: Height, knots: readonly number[]): Crossing[] {
  const above = knots.map((ms) => height(ms) > 0);
  return knots.flatMap((knot, index) => {
    let [from, to] = [knots[index - 1], knot];
    const rising = above[index] === true;
    if (from === undefined || above[index - 1] === rising) return [];
    while (to - from > PRECISION_MS) {
      const middle: number = (from + to) / 2;
      if (height(middle) > 0 === rising) to = middle;
      else from = middle;
    }
    return [{ time: Math.round(to), rising }];
  });
}

/** The stretches from the first knot to the last in which a height is above zero. */
export function spansAbove(height: Height, knots: readonly number[]): Span[] {
  const [start = 0] = knots;
  const end = knots.at(-1) ?? start;
  const edges = [...(height(start) > 0 ? [start] : []), ...crossings(height, knots).map(({ time }) => time)];
  return edges.flatMap((from, index) => (index % 2 === 0 ? [{ from, to: edges[index + 1] ?? end }] : []));
}

/** Both ends of a span, and each step from `anchor` that falls inside it. */
export function knotsOver({ from, to }: Span, stepMs: number, anchor = from): number[] {
  const knots = [from];
  for (let ms = anchor + Math.floor((from - anchor) / stepMs + 1) * stepMs; ms < to; ms += stepMs)
    knots.push(ms);
  return [...knots, to];
}
