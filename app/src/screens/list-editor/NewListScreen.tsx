import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { createList } from '@/data/writes/lists';
import { Scroller } from '@/ui/Scroller';
import { useAddressQuery } from '@/ui/use-address-query';
import { ListFields, useListForm } from './ListFields';

export function NewListScreen(): ReactNode {
  const { workId } = useAddressQuery();
  const form = useListForm({
    send: (fields, id) => createList(id, fields, workId),
    onSent: ({ id }) => router.replace(`/lists/${id}`),
  });
  return (
    <FormScreen title="New list" verb="Create" form={form}>
      <Scroller>
        <ListFields form={form} />
      </Scroller>
    </FormScreen>
  );
}
