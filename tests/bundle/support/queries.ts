import {
  isParagraph,
  isTextInput,
  listDrawnChildren,
  listDrawnViews,
  type NativeView,
} from '../fabric/NativeView';

/** A string has to equal the whole text. */
export type TextPattern = string | RegExp;

export function matchesPattern(text: string, pattern: TextPattern): boolean {
  return typeof pattern === 'string' ? text === pattern : pattern.test(text);
}

export function getParagraphText(paragraph: NativeView): string {
  return listDrawnViews(paragraph)
    .map(({ props }) => props.text ?? '')
    .join('')
    .trim();
}

/** Returns the paragraphs in `view` that are not hidden from screen readers. */
export function listTexts(view: NativeView): string[] {
  if (view.props.importantForAccessibility === 'no-hide-descendants') return [];
  return isParagraph(view) ? [getParagraphText(view)] : listDrawnChildren(view).flatMap(listTexts);
}

/** Returns what TalkBack reads: the label, or else the text inside. */
export function getAccessibleName(view: NativeView): string {
  return view.props.accessibilityLabel ?? listTexts(view).join(' ');
}

/** A `Pressable` is focusable, whether or not it has a role. */
export function isControl(view: NativeView): boolean {
  return view.props.focusable === true || isTextInput(view) || view.name === 'RNCSlider';
}

export function getRole(view: NativeView): string {
  if (isTextInput(view)) return 'textbox';
  return view.props.role ?? view.props.accessibilityRole ?? view.name;
}

export function describeView(view: NativeView): string {
  return `${getRole(view)} ${JSON.stringify(getAccessibleName(view))}`;
}
