import type { Work } from '@taste-archive/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { WorkPicker } from '@/components/work/WorkPicker';
import { WORK_ROWS, WorkRow } from '@/components/work/WorkRow';
import { Screen } from '@/ui/Screen';
import { useAddressQuery } from '@/ui/use-address-query';
import { describeWithSource, MergePreview } from './MergePreview';

/** Each pick adds to the address, so Back takes it back. */
export function MergeScreen(): ReactNode {
  const { duplicateId, keptId } = useAddressQuery();
  if (duplicateId && keptId)
    return (
      <Screen title="Merge works">
        <MergePreview duplicateId={duplicateId} keptId={keptId} />
      </Screen>
    );

  function render(work: Work): ReactNode {
    const href = `/moderation/merge?duplicateId=${duplicateId ? `${duplicateId}&keptId=${work.id}` : work.id}`;
    return (
      <WorkRow
        work={work}
        detail={describeWithSource(work)}
        href={href}
        onPress={() => router.push(href)}
      />
    );
  }
  return (
    <Screen title={duplicateId ? 'Pick the work to keep' : 'Pick the duplicate'}>
      <WorkPicker rows={{ ...WORK_ROWS, render }} />
    </Screen>
  );
}
