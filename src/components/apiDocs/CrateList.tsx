import box3Line from '@iconify-icons/ri/box-3-line';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import type { ApiRow } from '@/lib/apiDocs/ApiPage';
import { CRATE_LIST_ADDRESS, getModulePath } from '@/lib/apiDocs/apiPaths';
import type { CrateRole, ProjectCrate } from '@/lib/apiDocs/projectCrates';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ApiRowView } from './ApiRowView';

const TITLES_BY_ROLE: Record<CrateRole, string> = {
  member: 'This project',
  direct: 'Dependencies',
  indirect: 'Their dependencies',
};

function createRows(crates: readonly ProjectCrate[]): ApiRow[] {
  return crates.flatMap(({ name, role, version, description }, index) => {
    const row = {
      name,
      suffix: ` ${version}`,
      summary: description,
      target: getModulePath([name]),
    };
    return role === crates[index - 1]?.role ? [row] : [TITLES_BY_ROLE[role], row];
  });
}

interface CrateListProps {
  crates: readonly ProjectCrate[];
  navigation: DocNavigation;
}

export function CrateList({ crates, navigation }: CrateListProps): ReactNode {
  const openPath = (path: string): void =>
    navigation.openAddress({ source: 'api', path, position: '' });
  return (
    <FlashList
      accessibilityLabel="Crates"
      data={createRows(crates)}
      getItemType={(row) => typeof row}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <ApiRowView row={item} onOpenTarget={openPath} />}
    />
  );
}

export function MissingCratePageState({ navigation }: { navigation: DocNavigation }): ReactNode {
  return (
    <EmptyState
      icon={box3Line}
      title="This item has no page"
      message="It is private or hidden, needs a feature that is off, or is no longer part of the project."
    >
      <Button
        label="Show crates"
        variant="outline"
        onPress={() => navigation.openAddress(CRATE_LIST_ADDRESS)}
      />
    </EmptyState>
  );
}
