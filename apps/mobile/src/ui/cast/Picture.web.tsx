import type { ReactNode } from 'react';
import type { PictureProps } from './Picture';

/** One element, which the browser decodes once for each drawing. */
export function Picture({ svg, width, height = width }: PictureProps): ReactNode {
  const src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return (
    <img alt="" src={src} width={width} height={height} draggable={false} style={{ display: 'block' }} />
  );
}
