import { formatManifest } from '../loopbackRegistry';

export const VALID_FUNCTION = 'pub fn get_value() -> i32 { 1 }\n';
export const INVALID_FUNCTION = 'pub fn get_value() -> i32 { "a" }\n';
export const EMPTY_MAIN = 'fn main() {}\n';

export function formatDemoManifest(additionalLines = '') {
  return formatManifest('demo', additionalLines);
}

/** A program that compiles when `expression` is an `i32`. */
export function formatMain(expression: string, items = '') {
  return `${items} fn main() { let _value: i32 = ${expression}; }\n`;
}

export function formatMacro(body: string) {
  return `use proc_macro::TokenStream;\n#[proc_macro]\npub fn value(_: TokenStream) -> TokenStream { ${body} }\n`;
}

export function createLibraryFiles(directory: string, name: string, source = VALID_FUNCTION) {
  return { [`${directory}/Cargo.toml`]: formatManifest(name), [`${directory}/src/lib.rs`]: source };
}

export const MACRO_PROJECT_FILES = {
  'Cargo.toml': formatDemoManifest('[workspace]\n[dependencies]\nmacros.path = "macros"'),
  'src/main.rs': formatMain('macros::value!()'),
  'macros/Cargo.toml': formatManifest('macros', '[lib]\nproc-macro = true'),
  'macros/src/lib.rs': formatMacro('"1".parse().unwrap()'),
};

export const MODULE_PROJECT_FILES = {
  'src/main.rs': formatMain('value::get_value()', 'mod value;'),
  'src/value.rs': VALID_FUNCTION,
};
