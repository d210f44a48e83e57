import { formatManifest, type RegistryCrate } from '../loopbackRegistry';

/** The inputs that determine a test project's output. */
export interface ProjectModel {
  text: string;
  baseVersion: string;
  isLoud: boolean;
  /** The text of a local crate that replaces `base`, or null without a `[patch]`. */
  patchText: string | null;
  /** The value of FLAVOR, which the build script of `native` reads. */
  flavor: number;
}

export const BASE_VERSIONS = ['1.0.0', '1.1.0'];

export const DEFAULT_MODEL: ProjectModel = {
  text: 'own',
  baseVersion: '1.0.0',
  isLoud: false,
  patchText: null,
  flavor: 0,
};

function formatBaseSource(text: string) {
  return `pub const TEXT: &str = if cfg!(feature = "loud") { "${text}!" } else { "${text}" };\n`;
}

/** The constant of `base` is compiled into `middle`, so a stale `middle` prints the wrong text. */
export const REGISTRY_CRATES: RegistryCrate[] = [
  ...BASE_VERSIONS.map((version) => ({ name: 'base', version, source: formatBaseSource(version) })),
  {
    name: 'middle',
    version: '1.0.0',
    source: "pub fn get_text() -> &'static str { base::TEXT }\n",
    dependencyNames: ['base'],
  },
];

const NATIVE_BUILD_SCRIPT = String.raw`fn main() {
    let flavor = std::env::var("FLAVOR").unwrap_or("0".into());
    let output_directory = std::env::var("OUT_DIR").unwrap();
    std::env::set_current_dir(&output_directory).unwrap();
    std::fs::write("flavor.c", format!("int get_flavor(void) {{ return {flavor}; }}")).unwrap();
    std::fs::write("flavor.rs", "unsafe extern \"C\" { pub safe fn get_flavor() -> i32; }").unwrap();
    shell::run_script("cc -c flavor.c && ar rcs libflavor.a flavor.o && echo run >> ~/script-runs");
    println!("cargo::rerun-if-env-changed=FLAVOR");
    println!("cargo::rustc-link-lib=static=flavor");
    println!("cargo::rustc-link-search=native={output_directory}");
}
`;

/** While ~/barrier exists, it creates ~/blocked and blocks the compiler that expands it. */
const MACRO_SOURCE = `#[proc_macro]
pub fn wait_at_barrier(input: proc_macro::TokenStream) -> proc_macro::TokenStream {
    let home = std::env::home_dir().unwrap();
    while home.join("barrier").exists() {
        std::fs::write(home.join("blocked"), "").unwrap();
        std::thread::sleep(std::time::Duration::from_millis(10));
    }
    input
}
`;

/** A repository whose crate `native` has C code, a generated file and a procedural macro. */
export const GIT_CRATE_FILES = {
  'Cargo.toml': formatManifest(
    'native',
    '[dependencies]\nmacros.path = "macros"\n[build-dependencies]\nshell.path = "shell"',
  ),
  'build.rs': NATIVE_BUILD_SCRIPT,
  'src/lib.rs': 'macros::wait_at_barrier!();\ninclude!(concat!(env!("OUT_DIR"), "/flavor.rs"));\n',
  'macros/Cargo.toml': formatManifest('macros', '[lib]\nproc-macro = true'),
  'macros/src/lib.rs': MACRO_SOURCE,
  'shell/Cargo.toml': formatManifest('shell'),
  'shell/src/lib.rs': `pub fn run_script(script: &str) {
    assert!(std::process::Command::new("sh").args(["-c", script]).status().unwrap().success());
}
`,
};

/** Every project has the package name "app". */
export function getProjectFiles(model: ProjectModel, repositoryDirectory: string) {
  const { text, baseVersion, isLoud, patchText } = model;
  const tables = `[dependencies]
base = { version = "=${baseVersion}", features = [${isLoud ? '"loud"' : ''}] }
middle = "1"
native.git = "file://${repositoryDirectory}"
${patchText === null ? '' : '[patch.crates-io]\nbase.path = "base"'}`;
  return {
    'Cargo.toml': formatManifest('app', tables),
    'src/main.rs': `fn main() {
    println!("<${text} {} {}>", middle::get_text(), native::get_flavor());
}
`,
    ...(patchText !== null && {
      'base/Cargo.toml': formatManifest('base', '[features]\nloud = []', baseVersion),
      'base/src/lib.rs': formatBaseSource(patchText),
    }),
  };
}

export function getExpectedOutput({ text, baseVersion, isLoud, patchText, flavor }: ProjectModel) {
  return `<${text} ${patchText ?? baseVersion}${isLoud ? '!' : ''} ${flavor}>`;
}

export const DEFAULT_OUTPUT = getExpectedOutput(DEFAULT_MODEL);

/** What a build of the default project caches. `native` has a script, a run of it and a library. */
export const ALL_PACKAGES = ['base', 'macros', 'middle', 'native', 'native', 'native', 'shell'];
