import { dependencyRequestSchema } from './dependencyRequest';

const crateSchema = dependencyRequestSchema.shape.crate;

test.each([
  [' rand ', 'rand'],
  ['rand@=0.8.5', 'rand@=0.8.5'],
  ['rand = "0.8.5"', 'rand@0.8.5'],
])('reads %j as %j', (text, expectedCrate) => {
  expect(crateSchema.parse(text)).toBe(expectedCrate);
});

test.each(['', '--git=x', 'rand serde', 'rand = { version = "1" }'])('refuses %j', (text) => {
  expect(crateSchema.safeParse(text).success).toBe(false);
});
