import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import type { ExerciseSheetKind } from '@/hooks/practice/useExerciseCommands';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { parseDocAddress } from '@/lib/learn/DocAddress';
import { parseBlocks } from '@/lib/markdown/parseBlocks';
import type { BlockToken } from '@/lib/markdown/tokens';
import type { Exercise, ExerciseTopic } from '@/lib/practice/exercises';

import { MarkdownBlock } from '../markdown/MarkdownBlock';
import { MarkdownContext, type MarkdownOptions } from '../markdown/MarkdownContext';
import { Sheet } from '../ui/Sheet';
import { SheetList } from '../ui/SheetList';

interface ExerciseSheetProps {
  kind: ExerciseSheetKind;
  exercise: Exercise;
  topic: ExerciseTopic | undefined;
  onClose: () => void;
}

function getBlocks({ kind, exercise, topic }: ExerciseSheetProps): BlockToken[] {
  const { name, hint, solution } = exercise;
  if (kind === 'solution')
    return [{ type: 'code', lang: 'rust', text: solution.trimEnd(), fileName: `${name}.rs` }];
  return parseBlocks(topic ? `${hint}\n\n## ${topic.title}\n\n${topic.introduction}` : hint);
}

/** An exercise's solution, or its hint above the introduction to its topic. */
export function ExerciseSheet(props: ExerciseSheetProps): ReactNode {
  const { kind, onClose } = props;
  const openDoc = useOpenDoc();
  const openUrl = useOpenUrl();

  function openLink(href: string): void {
    const address = parseDocAddress(href);
    if (address === null) {
      openUrl(href);
      return;
    }
    onClose();
    openDoc(address);
  }

  const options: MarkdownOptions = { getLinkHandler: (href) => () => openLink(href) };
  return (
    <Sheet isOpen title={kind === 'hint' ? 'Hint' : 'Solution'} onClose={onClose}>
      <MarkdownContext value={options}>
        <SheetList
          data={getBlocks(props)}
          getItemType={(block) => block.type}
          ListFooterComponent={<View className="h-4" />}
          renderItem={({ item }) => (
            <View className="px-4 pt-3">
              <MarkdownBlock token={item} />
            </View>
          )}
        />
      </MarkdownContext>
    </Sheet>
  );
}
