import type { StandInServices } from '@dev/StandInServices';

import {
  createProblemsSession,
  disableLanguageServer,
  type ProblemsSession,
} from './problemsSession';

/** A project, and what happens to it after its first check. */
export interface ProjectShape {
  name: string;
  files?: Record<string, string>;
  /** Runs before the first check. */
  prepareProject?: (session: ProblemsSession) => unknown;
  unsavedTexts?: Record<string, string>;
  /** Runs after the unsaved texts have been checked. */
  changeProject?: (session: ProblemsSession) => unknown;
  /** What cargo needs in order to build as Run does. */
  cargoArgs?: string[];
  cargoEnvironment?: Record<string, string>;
  expected: string[];
  isInSandboxSample?: boolean;
}

export function defineAgreementTests(
  createServices: () => Promise<StandInServices>,
  shapes: readonly ProjectShape[],
) {
  test.each(shapes)('Problems agrees with cargo check: $name', async (shape) => {
    const services = disableLanguageServer(await createServices());
    const session = await createProblemsSession(services, shape.files);
    await shape.prepareProject?.(session);
    await session.runFirstCheck();

    for (const [path, text] of Object.entries(shape.unsavedTexts ?? {})) {
      await session.setText(text, path);
    }
    await session.waitForCheck();
    await shape.changeProject?.(session);
    const problems = await session.listProblems();
    await session.saveFiles();
    const cargoProblems = await session.listCargoProblems(shape.cargoArgs, shape.cargoEnvironment);

    expect({ problems, cargoProblems }).toEqual({
      problems: shape.expected,
      cargoProblems: shape.expected,
    });
  });
}
