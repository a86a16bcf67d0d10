import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForm } from '@/components/forms/LoadedForm';
import { useReply } from '@/data/queries';
import { correctWork } from '@/data/writes/moderation';
import { goBack } from '@/ui/navigation';
import { WorkForm } from './WorkForm';

const TITLE = 'Correct this work';

export function CorrectWorkScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedForm title={TITLE} query={useReply('GET /works/:id', { params: { id } })}>
      {({ type, title, releaseYear, creator }) => (
        <WorkForm
          title={TITLE}
          verb="Save"
          draftKey={`correction/${id}`}
          initial={{ type, title, year: String(releaseYear ?? ''), creator: creator ?? '' }}
          send={(fields) => correctWork(id, fields)}
          onSent={goBack}
        />
      )}
    </LoadedForm>
  );
}
