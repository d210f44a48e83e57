export const DEMO_MANIFEST = '[package]\nname = "demo"\nversion = "0.1.0"\nedition = "2021"\n';

export const DEMO_FILES = {
  'Cargo.toml': DEMO_MANIFEST,
  'src/main.rs': 'fn main() {\n    println!("Hello, world!");\n}\n',
};
