import refreshLine from '@iconify-icons/ri/refresh-line';
import { type ReactNode, useState } from 'react';

import type { DependencyUpdates } from '@/api/crates/dependencyUpdates';
import { useApp } from '@/hooks/useApp';
import { useCargoOperation } from '@/hooks/useCargoOperation';
import { formatCount } from '@/lib/formatCount';
import type { PackageTarget } from '@/stores/cargo/dependencyEditActions';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { OperationButton } from './OperationButton';

interface DependencyUpdateListProps {
  target: PackageTarget;
  onChange: () => void;
}

export function DependencyUpdateList({ target, onChange }: DependencyUpdateListProps): ReactNode {
  const { findUpdates, applyBreakingUpdate, applyCompatibleUpdates } =
    useApp().stores.dependencies.getState();
  const operation = useCargoOperation(target.project.id);
  const [updates, setUpdates] = useState<DependencyUpdates>();
  const compatibleCount = updates
    ? updates.compatibleChanges.length + updates.indirectChangeCount
    : 0;

  function checkUpdates(): void {
    operation.runOperation('Cannot check for updates', () => findUpdates(target).then(setUpdates));
  }

  function runUpdate(applyUpdate: () => Promise<void>): void {
    operation.runOperation('Cannot update', async () => {
      await applyUpdate().finally(onChange);
      setUpdates(undefined);
      setUpdates(await findUpdates(target));
    });
  }

  return (
    <>
      {updates && (
        <Section
          title="Updates"
          footer={
            compatibleCount + updates.breakingUpdates.length === 0
              ? 'Everything is up to date.'
              : undefined
          }
        >
          {updates.breakingUpdates.map((update) => (
            <Row
              key={update.dependency.path.join()}
              title={update.dependency.request.name}
              subtitle={`${update.lockedVersion} to ${update.version}. Your code may need changes.`}
              trailing={
                <Button
                  label="Upgrade"
                  accessibilityLabel={`Upgrade ${update.dependency.request.name}`}
                  variant="outline"
                  size="medium"
                  isDisabled={operation.isRunning}
                  onPress={() => runUpdate(() => applyBreakingUpdate(target, update))}
                />
              }
            />
          ))}
          {updates.compatibleChanges.map(({ name, lockedVersion, compatibleVersion }) => (
            <Row
              key={`${name}@${lockedVersion}`}
              title={name}
              subtitle={`${lockedVersion} to ${compatibleVersion}`}
            />
          ))}
          {updates.indirectChangeCount > 0 && (
            <Row
              title={formatCount(updates.indirectChangeCount, 'other crate')}
              subtitle="Used by your dependencies"
            />
          )}
        </Section>
      )}
      {compatibleCount > 0 ? (
        <OperationButton
          operation={operation}
          label={`Apply ${formatCount(compatibleCount, 'compatible update')}`}
          onPress={() => runUpdate(() => applyCompatibleUpdates(target))}
        />
      ) : (
        <OperationButton
          operation={operation}
          label="Check for updates"
          icon={refreshLine}
          variant="outline"
          onPress={checkUpdates}
        />
      )}
    </>
  );
}
