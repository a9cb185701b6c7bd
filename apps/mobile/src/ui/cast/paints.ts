/** Each body is lit from the upper left: [light, shade]. */
const PAINTS = {
  sun: ['#ffe885', '#ffb43c'],
  hotSun: ['#ffd56e', '#ff8a4d'],
  moon: ['#fff6cf', '#f9d476'],
  white: ['#ffffff', '#d2e1fa'],
  blue: ['#e6f0ff', '#a9c5f3'],
  slate: ['#c5d0ee', '#8d9fd3'],
  violet: ['#b9b0e6', '#867bc4'],
  mist: ['#f7f8fa', '#cfd7e2'],
  water: ['#86c2ff', '#3d8bee'],
  bolt: ['#ffe770', '#ffb52e'],
};
export type Paint = keyof typeof PAINTS;

export const paint = (name: Paint): string => `url(#${name})`;

/** Wraps markup as a document, with the gradients that it uses. */
export function svgDocument(markup: string, width: number, height = width): string {
  const gradients = Object.entries(PAINTS)
    .filter(([name]) => markup.includes(`url(#${name})`))
    .map(
      ([name, [light, shade]]) =>
        `<linearGradient id="${name}" x1="0.3" y1="0" x2="0.65" y2="1">` +
        `<stop offset="0.1" stop-color="${light}"/><stop offset="1" stop-color="${shade}"/></linearGradient>`,
    );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><defs>${gradients.join('')}</defs>${markup}</svg>`;
}
