import { z } from 'zod';

export const ERRORS = {
  invalid: { status: 400, message: 'Something here needs correcting' },
  unauthorized: { status: 401, message: 'Sign in to continue' },
  forbidden: { status: 403, message: 'You cannot do this' },
  not_found: { status: 404, message: 'This does not exist, or is no longer available' },
  handle_taken: { status: 409, message: 'This handle is taken' },
  already_in_list: { status: 409, message: 'Already in this list' },
  list_full: { status: 409, message: 'This list is full' },
  conflict: { status: 409, message: 'This has changed in the meantime' },
  too_large: { status: 413, message: 'This is too large' },
  rate_limited: { status: 429, message: 'Too many requests. Try again later' },
  internal: { status: 500, message: 'Something went wrong on our side' },
  unavailable: { status: 503, message: 'Taste Archive is unavailable right now. Try again' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const ErrorReply = z.object({
  error: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string().optional(),
  /** What to show beside each field that was refused. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

/** A refusal, as the server throws it and as the app receives it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: ErrorReply['fields'];

  constructor(code: ErrorCode, { message, fields }: Omit<ErrorReply, 'error'> = {}) {
    super(message ?? Object.values(fields ?? {})[0] ?? ERRORS[code].message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }
}

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError('invalid', { fields: { [field]: message } });

/** Parses input, or refuses it with the first complaint about each field. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues)
    fields[String(path[0] ?? 'body')] ??= message;
  throw new ApiError('invalid', { fields });
}
