import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/device/toast';

type Outcome<Reply> = { ok: true; reply: Reply } | { ok: false; fields?: Record<string, string> };

export interface FormOptions<Values extends FieldValues, Parsed extends FieldValues, Reply> {
  schema: z.ZodType<Parsed, Values>;
  initial: NoInfer<Values>;
  send: (values: Parsed) => Promise<Outcome<Reply>>;
  /** Not called if the member has left the form in the meantime. */
  onSent?: (reply: Reply, values: Parsed) => void;
}

export type Form<Values extends FieldValues, Parsed = Values> = UseFormReturn<
  Values,
  unknown,
  Parsed
> & { submit: () => Promise<void> };

/** A form checked by its schema, which also shows the server's refusals beside their fields. */
export function useSchemaForm<Values extends FieldValues, Parsed extends FieldValues, Reply>({
  schema,
  initial,
  send,
  onSent,
}: FormOptions<Values, Parsed, Reply>): Form<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { isSubmitting } = form.formState;
  const present = useRef(false);
  useEffect(() => {
    present.current = true;
    return () => void (present.current = false);
  }, []);

  async function sendValid(values: Parsed): Promise<void> {
    const outcome = await send(values);
    if (!present.current) return;
    if (outcome.ok) return onSent?.(outcome.reply, values);
    for (const [field, message] of Object.entries(outcome.fields ?? {})) {
      if (field in initial)
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      else showToast(message);
    }
  }

  return {
    ...form,
    submit: () => (isSubmitting ? Promise.resolve() : form.handleSubmit(sendValid)()),
  };
}
