import { pascalCase } from 'es-toolkit';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import type { NativeProps } from './NativeView';

type StyleSetters<Value> = Partial<Record<string, (node: Node, value: Value) => void>>;

const EDGES_BY_SUFFIX = {
  '': Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  Block: Edge.Vertical,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

/** Converts a style keyword such as `flex-start` to a member of one of Yoga's enums. */
function parseKeyword<Enum extends object>(members: Enum, keyword: string) {
  return members[(keyword === 'nowrap' ? 'NoWrap' : pascalCase(keyword)) as keyof Enum & string];
}

const KEYWORD_SETTERS: StyleSetters<string> = {
  alignContent: (node, value) => node.setAlignContent(parseKeyword(Align, value)),
  alignItems: (node, value) => node.setAlignItems(parseKeyword(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(parseKeyword(Align, value)),
  display: (node, value) => node.setDisplay(parseKeyword(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(parseKeyword(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(parseKeyword(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(parseKeyword(Justify, value)),
  overflow: (node, value) => node.setOverflow(parseKeyword(Overflow, value)),
  position: (node, value) => node.setPositionType(parseKeyword(PositionType, value)),
};

/** Yoga's setters also take `auto` and percentages, and reject any other string. */
const NUMBER_SETTERS: StyleSetters<number> = {
  aspectRatio: (node, value) => node.setAspectRatio(value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  height: (node, value) => node.setHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  width: (node, value) => node.setWidth(value),
};

for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  NUMBER_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  NUMBER_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  NUMBER_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  NUMBER_SETTERS[`inset${suffix}`] = (node, value) => node.setPosition(edge, value);
}
for (const edgeName of ['top', 'right', 'bottom', 'left', 'start', 'end']) {
  NUMBER_SETTERS[edgeName] = (node, value) => node.setPosition(parseKeyword(Edge, edgeName), value);
}

export function applyYogaStyle(node: Node, props: NativeProps): void {
  for (const [name, value] of Object.entries(props)) {
    KEYWORD_SETTERS[name]?.(node, value as string);
    NUMBER_SETTERS[name]?.(node, value as number);
  }
}
