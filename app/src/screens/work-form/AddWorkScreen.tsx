import { WorkType, type Work } from '@taste-archive/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { discardDraft } from '@/data/drafts';
import { addToList } from '@/data/writes/lists';
import { addWork } from '@/data/writes/works';
import { useAddressQuery } from '@/ui/use-address-query';
import { CloseMatches } from './CloseMatches';
import { WorkForm } from './WorkForm';

export function AddWorkScreen(): ReactNode {
  const { title = '', type, then, listId } = useAddressQuery();
  const draftKey = `new-work/${title}`;

  async function goOnWith({ id }: Work): Promise<void> {
    discardDraft(draftKey);
    if (!listId)
      return router.replace(then === 'compose' ? `/works/${id}/compose` : `/works/${id}`);
    await addToList(listId, id);
    router.dismissTo(`/lists/${listId}`);
  }

  return (
    <WorkForm
      title="Add a work"
      verb="Add"
      draftKey={draftKey}
      initial={{ type: WorkType.catch('film').parse(type), title, year: '', creator: '' }}
      send={addWork}
      onSent={(work) => void goOnWith(work)}
    >
      {(control) => <CloseMatches control={control} onPick={goOnWith} />}
    </WorkForm>
  );
}
