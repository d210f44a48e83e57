import type { ReactNode } from 'react';

import type { BuildToolsUsage } from '@/api/storage/storageUsage';
import { useAppStore } from '@/hooks/useApp';
import { formatBytes } from '@/lib/formatBytes';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

const TOOL_NAMES = 'C++, CMake, Perl, Python and more';

interface BuildToolsRowProps {
  usage: BuildToolsUsage;
  removeButton: ReactNode;
}

export function BuildToolsRow({ usage, removeButton }: BuildToolsRowProps): ReactNode {
  const isUnpacking = useAppStore('buildTools', (state) => state.phase.name === 'unpacking');
  const unpackTools = useAppStore('buildTools', (state) => state.unpackTools);
  const status = usage.isUnpacked ? formatBytes(usage.sizeBytes) : 'Unpacked when needed';
  const unpackButton = (
    <Button
      label="Unpack"
      accessibilityLabel="Unpack extra build tools"
      variant="ghost"
      size="medium"
      isBusy={isUnpacking}
      onPress={() => void unpackTools()}
    />
  );
  return (
    <Row
      title="Extra build tools"
      subtitle={`${status} · ${TOOL_NAMES}`}
      trailing={usage.isUnpacked ? removeButton : unpackButton}
    />
  );
}
