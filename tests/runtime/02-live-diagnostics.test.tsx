// The same tests, with rust-analyzer and cargo inside the sandbox.
import '../acceptance/02-live-diagnostics.test';
