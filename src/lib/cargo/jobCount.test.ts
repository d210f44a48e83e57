import { chooseJobCount } from './jobCount';

const GIB = 1024 ** 3;

test.each([
  { memoryGib: 1.5, terminalCount: 0, expectedCount: 1 },
  { memoryGib: 3.7, terminalCount: 0, expectedCount: 2 },
  { memoryGib: 16, terminalCount: 0, expectedCount: 4 },
  { memoryGib: 16, terminalCount: 2, expectedCount: 2 },
  { memoryGib: 16, terminalCount: 5, expectedCount: 1 },
])(
  'chooses $expectedCount for $memoryGib GiB and $terminalCount terminals',
  ({ memoryGib, terminalCount, expectedCount }) => {
    expect(chooseJobCount(memoryGib * GIB, terminalCount)).toBe(expectedCount);
  },
);
