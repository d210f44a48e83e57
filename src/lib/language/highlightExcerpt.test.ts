import { highlightExcerpt } from './highlightExcerpt';

const LINE = '    println!("The area is {}", shape.area() * scale_factor + margin);';
const ROW_LENGTH = 30;

function highlightName(name: string) {
  return highlightExcerpt(LINE, LINE.lastIndexOf(name), ROW_LENGTH);
}

function getRowText(name: string) {
  const spanTexts = highlightName(name).map(({ text }) => text);
  return spanTexts.join('').slice(0, ROW_LENGTH);
}

test('removes only the indentation when the name fits in the row', () => {
  expect(getRowText('println')).toBe('println!("The area is {}", sha');
});

test('centers a name that lies past the end of the row', () => {
  expect(getRowText('area')).toBe('… is {}", shape.area() * scale');
});

test('fills the row when the name is near the end of the line', () => {
  expect(getRowText('margin')).toBe('…a() * scale_factor + margin);');
});

test('keeps the color of a string whose start is truncated', () => {
  expect(highlightName('area')[1]).toMatchObject({ kind: 'string' });
});
