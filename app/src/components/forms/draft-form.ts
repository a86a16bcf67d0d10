import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { discardDraft, readDraft, saveDraft, useHasDraft } from '@/data/drafts';
import type { Outcome } from '@/data/write';
import { newId } from '@/device/ids';
import { useSchemaForm, type Form, type FormOptions } from '@/ui/forms/form';

interface Options<Values extends FieldValues, Parsed extends FieldValues, Reply> extends Omit<
  FormOptions<Values, Parsed, Reply>,
  'send'
> {
  draftKey: string;
  /** `id` stays the same until a send succeeds, across restarts too. */
  send: (values: Parsed, id: string) => Outcome<Reply>;
}

export interface DraftControls {
  hasDraft: boolean;
  discard: () => void;
  submit: () => Promise<void>;
}

const changesFrom = <Values extends FieldValues>(
  initial: Values,
  values: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initial[field]),
    ),
  ) as Partial<Values>;

/** A form whose every change is kept on the device until it is sent or discarded. */
export function useDraftForm<Values extends FieldValues, Parsed extends FieldValues, Reply>({
  draftKey,
  send,
  ...options
}: Options<Values, Parsed, Reply>): Form<Values, Parsed> & DraftControls {
  const [initial] = useState(options.initial);
  const [draft] = useState(() => readDraft<Partial<Values>>(draftKey));
  const id = useRef(draft?.id);

  const form = useSchemaForm({
    ...options,
    initial: { ...initial, ...draft?.values },
    async send(values) {
      const outcome = await send(values, (id.current ??= newId()));
      if (outcome.ok) {
        discardDraft(draftKey);
        id.current = undefined;
      }
      return outcome;
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = changesFrom(initial, values);
          if (Object.keys(changes).length > 0)
            saveDraft(draftKey, { id: (id.current ??= newId()), values: changes });
          else discardDraft(draftKey);
        },
      }),
    [subscribe, draftKey, initial],
  );

  return { ...form, hasDraft: useHasDraft(draftKey), discard: () => form.reset(initial) };
}
