import box3Line from '@iconify-icons/ri/box-3-line';
import bracesLine from '@iconify-icons/ri/braces-line';
import type { ReactNode } from 'react';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useActiveProject } from '@/hooks/useActiveProject';
import { CRATE_LIST_ADDRESS, STD_ADDRESS } from '@/lib/apiDocs/apiPaths';

import { LearnCard } from '../learn/LearnCard';

/** The cards of Learn that lead to API documentation. */
export function ApiCards(): ReactNode {
  const openDoc = useOpenDoc();
  const project = useActiveProject();
  return (
    <>
      <LearnCard
        icon={bracesLine}
        title="Standard library"
        description="Its types, methods and macros"
        onPress={() => openDoc(STD_ADDRESS)}
      />
      {project && (
        <LearnCard
          icon={box3Line}
          title="Crates"
          description={`${project.name} and its dependencies`}
          onPress={() => openDoc(CRATE_LIST_ADDRESS)}
        />
      )}
    </>
  );
}
