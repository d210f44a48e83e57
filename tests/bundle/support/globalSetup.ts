import { runExpo } from '../../android/support/runExpo';
import { EXPORT_DIRECTORY } from './exportedBundle';

/** Exports the JavaScript that a release build gives to the Hermes compiler, which is unminified. */
export default async function exportBundle(): Promise<void> {
  const options = [
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ];
  await runExpo('expo', ['export', '--platform', 'android', ...options]);
}
