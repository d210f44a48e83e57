import { parseMarkedText } from '@tests/support/markedText';

import { type GutterMarker, setGutterMarkers } from '../decorations';
import { findProblemMarks } from './scrollTrack';

const GEOMETRY = {
  metrics: { fontSize: 14, cellWidth: 10, rowHeight: 20 },
  gutterWidth: 40,
  wrapOptions: { columnCount: 35, tabWidth: 4 },
  isWrapped: true,
};

/** The file has 1,000 lines, and the viewport is 400 dp high. */
function findMarksOfLines(...problems: [number, GutterMarker['kind']][]) {
  const markers = problems.map(([line, kind]) => ({ offset: line * 2, kind, label: '' }));
  const { state } = parseMarkedText('a\n'.repeat(1_000)).update(setGutterMarkers('test', markers));
  return findProblemMarks(state, GEOMETRY, 400);
}

test('a problem in the middle of the file is in the middle of the track', () => {
  expect(findMarksOfLines([500, 'warning'])).toEqual([{ top: 200, severity: 'warning' }]);
});

test('a mark shared by an error and a warning shows the error', () => {
  expect(findMarksOfLines([500, 'error'], [501, 'warning'])).toEqual([
    { top: 200, severity: 'error' },
  ]);
});
