/**
 * Large dependencies that the public API of a popular crate neither names nor takes macros from.
 * Each key is a crate and a range of compatible versions. `tests/release/privateDependencies.test.ts`
 * verifies every entry.
 */
export const PRIVATE_DEPENDENCIES: Record<string, readonly string[]> = {
  'ahash@0.8': ['zerocopy'],
  'axum@0.8': ['hyper', 'hyper-util', 'memchr', 'multer', 'serde_json', 'tokio-tungstenite'],
  'clap_builder@4': ['anstream', 'backtrace', 'terminal_size', 'unicode-width'],
  'console@0.16': ['libc', 'unicode-width'],
  'criterion@0.5': ['clap', 'criterion-plot', 'is-terminal', 'itertools', 'plotters', 'rayon'],
  'crossterm@0.28': ['mio', 'parking_lot', 'rustix', 'signal-hook', 'signal-hook-mio'],
  'crossterm@0.29': ['mio', 'parking_lot', 'rustix', 'signal-hook', 'signal-hook-mio'],
  'dirs-sys@0.5': ['libc'],
  'env_logger@0.11': ['env_filter', 'jiff'],
  'epaint@0.38': ['harfrust', 'unicode-general-category', 'unicode-properties', 'vello_cpu'],
  'getrandom@0.2': ['libc'],
  'getrandom@0.3': ['libc'],
  'getrandom@0.4': ['libc'],
  'hyper@1': ['h2'],
  'hyper-util@0.1': ['libc', 'socket2'],
  'idna@1': ['idna_adapter'],
  'image@0.25': ['exr', 'image-webp', 'moxcms', 'png', 'ravif', 'tiff', 'zune-jpeg'],
  'indicatif@0.18': ['portable-atomic', 'unicode-width'],
  'num_cpus@1': ['libc'],
  'parking_lot_core@0.9': ['libc'],
  'parley@0.11': ['harfrust', 'icu_normalizer', 'icu_properties', 'icu_segmenter', 'parley_data'],
  'proptest@1': ['rusty-fork', 'tempfile'],
  'rand@0.8': ['libc'],
  'rand_chacha@0.3': ['ppv-lite86'],
  'rand_chacha@0.9': ['ppv-lite86'],
  'ratatui@0.29': ['compact_str', 'itertools', 'lru', 'unicode-segmentation', 'unicode-truncate'],
  'ratatui-core@0.1': ['compact_str', 'itertools', 'unicode-segmentation', 'unicode-truncate'],
  'ratatui-widgets@0.3': ['itertools', 'unicode-segmentation'],
  'regex@1': ['aho-corasick', 'memchr'],
  'regex-automata@0.4': ['aho-corasick', 'memchr'],
  'reqwest@0.12': [
    'encoding_rs',
    'h2',
    'hyper-rustls',
    'hyper-tls',
    'native-tls',
    'rustls',
    'tokio-native-tls',
    'tokio-rustls',
    'tower-http',
    'webpki-roots',
  ],
  'reqwest@0.13': [
    'encoding_rs',
    'h2',
    'hyper-rustls',
    'rustls',
    'rustls-platform-verifier',
    'tokio-rustls',
    'tower-http',
  ],
  'tempfile@3': ['getrandom', 'rustix'],
  'time@0.3': ['libc'],
  'tokio@1': ['mio', 'parking_lot', 'signal-hook-registry', 'socket2'],
  'toml@0.8': ['toml_edit'],
  'toml@0.9': ['toml_parser', 'winnow'],
  'toml@1': ['toml_parser', 'winnow'],
  'tracing-subscriber@0.3': ['matchers', 'regex-automata'],
  'uuid@1': ['getrandom', 'rand'],
};

/** Cargo treats versions as compatible up to their first number that is not zero. */
const VERSION_RANGE_PATTERN = /^(0\.)*\d+/;

export function listPrivateDependencies(name: string, version: string): readonly string[] {
  const versionRange = VERSION_RANGE_PATTERN.exec(version)?.[0] ?? version;
  return PRIVATE_DEPENDENCIES[`${name}@${versionRange}`] ?? [];
}
