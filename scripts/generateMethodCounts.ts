import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { countBy, groupBy, mapValues, pickBy, sortBy, uniqBy } from 'es-toolkit';
import { format, resolveConfig } from 'prettier';

import { requestReceiverType } from '@/api/lsp/requests/expressionType';
import { requestLocations } from '@/api/lsp/requests/navigation';
import { getPositionAtOffset } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import { getTypeFamily, OTHER_FAMILY } from '@/lib/language/ranking/typeFamily';
import type { FileLocation } from '@/lib/model/position';
import { isInsideDirectory } from '@/lib/paths';
import { getRunningClient } from '@/stores/language/LanguageServerState';
import { runCleanups } from '@tests/support/cleanup';
import { createLanguageSession } from '@tests/support/languageSession';
import { createTestHostServices } from '@tests/support/testServices';

import { maskLiterals, listMethodCalls, readCrateSources } from './crateSources';

const OUTPUT_PATH = join(__dirname, '../src/lib/language/ranking/stdMethodCounts.json');

/** Programs and libraries by different authors. The benchmark uses none of them. */
const CRATES = [
  ...['bat@0.27.0', 'du-dust@1.2.7', 'eza@0.23.5', 'fd-find@10.5.0', 'hyperfine@1.20.0'],
  ...['just@1.59.0', 'rustlings@6.5.0', 'tealdeer@1.9.1', 'tokei@15.0.0', 'xsv@0.13.0'],
  ...['zoxide@0.10.0', 'indicatif@0.18.6', 'pathfinding@4.18.2', 'pulldown-cmark@0.13.6'],
  ...['regex-syntax@0.8.12', 'textwrap@0.16.4'],
];

/** Limits the influence of any one large crate on the counts. */
const MAX_CALL_COUNT_PER_CRATE = 2_500;

/** A type that fewer crates use is likely defined by one of them, and not by std. */
const MIN_CRATE_COUNT_PER_FAMILY = 4;

interface StdCall {
  crateSpec: string;
  family: string;
  name: string;
}

async function listStdCalls(crateSpec: string): Promise<StdCall[]> {
  const files = await readCrateSources(crateSpec);
  const session = await createLanguageSession(await createTestHostServices(), files);
  await session.startServer();
  const client = getRunningClient(session.stores.languageServer.getState());
  const calls = Object.entries(files).flatMap(([path, source]) => {
    const content = createDocument(source);
    const getLocation = (offset: number): FileLocation => ({
      path: `${session.directory}/${path}`,
      ...getPositionAtOffset(content, offset),
    });
    return listMethodCalls(maskLiterals(source)).map((call) => ({ ...call, getLocation }));
  });

  const stride = Math.ceil(calls.length / MAX_CALL_COUNT_PER_CRATE);
  const stdCalls: StdCall[] = [];
  for (const [index, { name, nameStart, receiverEnd, getLocation }] of calls.entries()) {
    if (index % stride !== 0) continue;
    const [declaration] = await requestLocations(client, 'declaration', getLocation(nameStart));
    if (!declaration || isInsideDirectory(declaration.path, session.directory)) continue;
    const typeText = await requestReceiverType(client, getLocation(receiverEnd - 1));
    if (typeText !== null) stdCalls.push({ crateSpec, family: getTypeFamily(typeText), name });
  }
  console.log(`${crateSpec}: ${stdCalls.length} calls`);
  return stdCalls;
}

async function main(): Promise<void> {
  const calls: StdCall[] = [];
  for (const crateSpec of CRATES)
    calls.push(...(await listStdCalls(crateSpec).finally(runCleanups)));

  const commonFamilies = pickBy(
    groupBy(calls, ({ family }) => family),
    (familyCalls) =>
      uniqBy(familyCalls, (call) => call.crateSpec).length >= MIN_CRATE_COUNT_PER_FAMILY,
  );
  const table = mapValues(
    groupBy(sortBy(calls, ['family', 'name']), ({ family }) =>
      family in commonFamilies ? family : OTHER_FAMILY,
    ),
    (familyCalls) => countBy(familyCalls, ({ name }) => name),
  );
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(table), options));
}

void main();
