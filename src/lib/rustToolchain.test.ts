import { isChannelSatisfied, parseToolchainChannel } from './rustToolchain';

test.each([
  ['[toolchain]\r\nchannel = "1.70.0"\r\n', '1.70.0'],
  ['nightly-2024-01-01\n', 'nightly-2024-01-01'],
  ['[toolchain]\ncomponents = ["clippy"]\n', null],
  ['[toolchain', null],
])('reads the channel of %j', (text, expectedChannel) => {
  expect(parseToolchainChannel(text)).toBe(expectedChannel);
});

test.each([
  ['stable', true],
  ['1.95', true],
  ['1.95.1', true],
  ['1.95.0', false],
  ['1.9', false],
  ['nightly-2024-01-01', false],
])('Rust 1.95.1 satisfies %s: %s', (channel, expected) => {
  expect(isChannelSatisfied(channel, '1.95.1')).toBe(expected);
});
