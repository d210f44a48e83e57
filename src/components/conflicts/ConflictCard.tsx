import editLine from '@iconify-icons/ri/edit-line';
import { clsx } from 'clsx';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getUserSide, type PendingOperation } from '@/lib/git/PendingOperation';
import { type Side, SIDES } from '@/lib/git/unmergedFiles';

import { GitCard } from '../git/GitCard';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The editor tints the two sides in the same colors. */
const SIDE_CLASSES = { mine: 'border-success bg-success/10', theirs: 'border-info bg-info/10' };

interface ConflictCardProps {
  title: string;
  subtitle: string;
  operation: PendingOperation;
  /** Undefined when the conflict's sides cannot be parsed. The card then offers only Edit. */
  renderSide?: (side: Side) => ReactNode;
  onKeepSide: (side: Side) => void;
  thirdChoice?: { label: string; onPress: () => void };
  onEdit?: () => void;
}

/** Both sides under their branch names, in the file's order, and the choices. */
export function ConflictCard({
  title,
  subtitle,
  operation,
  renderSide,
  onKeepSide,
  thirdChoice,
  onEdit,
}: ConflictCardProps): ReactNode {
  const getOwner = (side: Side): 'mine' | 'theirs' =>
    side === getUserSide(operation) ? 'mine' : 'theirs';
  const choices = SIDES.map((side) => ({
    label: `Keep ${getOwner(side)}`,
    onPress: () => onKeepSide(side),
  }));
  if (thirdChoice) choices.push(thirdChoice);

  return (
    <View className="w-full max-w-2xl self-center px-3 pt-3">
      <GitCard
        title={title}
        subtitle={subtitle}
        action={
          onEdit && (
            <Button label="Edit" icon={editLine} variant="ghost" size="medium" onPress={onEdit} />
          )
        }
      >
        {renderSide && (
          <>
            {SIDES.map((side) => (
              <View key={side} className="border-t border-border">
                <View
                  className={clsx('gap-1 border-l-[3px] px-3 py-2', SIDE_CLASSES[getOwner(side)])}
                >
                  <Text variant="label">{`${upperFirst(getOwner(side))}: ${operation.labels[side]}`}</Text>
                  {renderSide(side)}
                </View>
              </View>
            ))}
            <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
              {choices.map((choice) => (
                <Button
                  key={choice.label}
                  {...choice}
                  variant="outline"
                  size="medium"
                  className="grow px-2"
                />
              ))}
            </View>
          </>
        )}
      </GitCard>
    </View>
  );
}
