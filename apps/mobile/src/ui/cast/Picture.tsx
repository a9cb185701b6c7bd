import type { ReactNode } from 'react';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';

export interface PictureProps {
  svg: string;
  width: number;
  height?: number;
}

const trees = new Map<string, JsxAST | null>();

/** A list draws the same few icons many times over, so each is parsed once. */
function treeOf(svg: string): JsxAST | null {
  const tree = trees.get(svg) ?? parse(svg);
  trees.set(svg, tree);
  return tree;
}

export function Picture({ svg, width, height = width }: PictureProps): ReactNode {
  return <SvgAst ast={treeOf(svg)} override={{ width, height }} />;
}
