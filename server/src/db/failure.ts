import pg from 'pg';

/**
 * A statement or connection that failed. PostgreSQL's own messages can quote a member's row, so
 * only its code and the names in the schema are kept.
 */
export class DatabaseFailure extends Error {
  /** The SQLSTATE, when PostgreSQL itself answered. */
  readonly code: string | undefined;
  readonly constraint: string | undefined;

  constructor(cause: unknown) {
    const refusal = cause instanceof pg.DatabaseError ? cause : undefined;
    super(
      refusal ? describeRefusal(refusal) : describeConnectionError(cause as NodeJS.ErrnoException),
    );
    this.name = 'DatabaseFailure';
    this.code = refusal?.code;
    this.constraint = refusal?.constraint;
  }
}

const DATA_EXCEPTION_CLASS = '22';

const describeRefusal = ({ code, message, routine }: pg.DatabaseError): string =>
  code?.startsWith(DATA_EXCEPTION_CLASS) ? `data exception ${code} in ${routine}` : message;

// A refusal by every address of a host has a code but no message.
const describeConnectionError = ({ message, code }: NodeJS.ErrnoException): string =>
  message || String(code);
