import { noop } from 'es-toolkit';
import { z } from 'zod';

import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { requestReceiverType } from '@/api/lsp/requests/expressionType';
import { createRecordCollection } from '@/api/records/RecordCollection';
import { countProjectAccesses } from '@/api/ripgrep/countProjectAccesses';
import type { System } from '@/api/System';
import type { Disposable } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getPositionAtOffset } from '@/lib/documents/positions';
import {
  type AccessCounts,
  countAccesses,
  findReceiverName,
} from '@/lib/language/ranking/memberAccess';
import type { RankingContext } from '@/lib/language/ranking/orderCompletions';
import { getTypeFamily } from '@/lib/language/ranking/typeFamily';
import { createTaskGroup } from '@/lib/TaskGroup';

/** About 100 lines on each side of the cursor, which also covers what has not been saved. */
const NEARBY_LENGTH = 4_000;

/** Holds the last call of a chain with its arguments. */
const RECEIVER_LENGTH = 200;

/** The limit of remembered completion choices. The least recent are evicted. */
const MAX_CHOICE_COUNT = 300;

const CHOICES_RECORD_ID = 'user';

/** Collects the inputs of completion ranking. All of them are optional. */
interface CompletionRanker {
  /** Counts the project's uses of each name. The release resolves when that search has exited. */
  countProjectUses: (projectDirectory: string) => Disposable;
  /** `nameOffset` is where the name that is being completed starts. */
  readContext: (
    client: LanguageClient,
    file: OpenFile,
    nameOffset: number,
  ) => Promise<RankingContext>;
  recordChoice: (choiceKey: string) => void;
}

export function createCompletionRanker({ keyValue, processRunner }: System): CompletionRanker {
  const choicesSchema = z.array(z.tuple([z.string(), z.int().positive()]));
  const records = createRecordCollection(keyValue, 'completionChoices', choicesSchema);
  const searches = createTaskGroup();
  let projectCounts: AccessCounts = new Map();
  let choiceCounts = new Map<string, number>();
  const choicesRead = records.readRecord(CHOICES_RECORD_ID).then((entries) => {
    choiceCounts = new Map(entries);
  });
  choicesRead.catch(noop);

  async function storeChoice(choiceKey: string): Promise<void> {
    await choicesRead;
    const otherEntries = [...choiceCounts].filter(([key]) => key !== choiceKey);
    choiceCounts = new Map([
      ...otherEntries.slice(1 - MAX_CHOICE_COUNT),
      [choiceKey, (choiceCounts.get(choiceKey) ?? 0) + 1],
    ]);
    await records.writeRecord(CHOICES_RECORD_ID, [...choiceCounts]);
  }

  return {
    countProjectUses(projectDirectory) {
      projectCounts = new Map();
      searches
        .runTask(null, async (abortSignal) => {
          const counts = await countProjectAccesses(processRunner, projectDirectory, abortSignal);
          if (!abortSignal.aborted) projectCounts = counts;
        })
        .catch(noop);
      return () => searches.cancelTasks();
    },
    async readContext(client, { path, content }, nameOffset) {
      const precedingText = content.sliceString(
        Math.max(0, nameOffset - RECEIVER_LENGTH),
        nameOffset,
      );
      const separator = /[^\s.](\s*\.)$/.exec(precedingText)?.[1];
      if (separator === undefined) return { receiver: null, choiceCounts };
      const position = getPositionAtOffset(content, nameOffset - separator.length - 1);
      const nearbyText = content.sliceString(
        Math.max(0, nameOffset - NEARBY_LENGTH),
        nameOffset + NEARBY_LENGTH,
      );
      const typeText = await requestReceiverType(client, { path, ...position }).catch(() => null);
      const receiver = {
        name: findReceiverName(precedingText),
        typeFamily: getTypeFamily(typeText ?? ''),
        nearbyCounts: countAccesses(nearbyText),
        projectCounts,
      };
      return { receiver, choiceCounts };
    },
    recordChoice: (choiceKey) => void storeChoice(choiceKey).catch(noop),
  };
}
