export type DatabaseOpenFailure =
  'open_failed' | 'migration_failed' | 'newer_schema';

/** The database is left as it was found. */
export class DatabaseOpenError extends Error {
  readonly reason: DatabaseOpenFailure;

  constructor(reason: DatabaseOpenFailure, detail: unknown) {
    super(`cannot open the database (${reason}): ${String(detail)}`);
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}

type RuleViolation =
  | 'illegal_status_move'
  | 'accepted_quote_locked'
  | 'record_missing'
  | 'room_empty';

/** A write that was refused, and that a retry would not fix. */
export class RuleViolationError extends Error {
  readonly reason: RuleViolation;

  constructor(reason: RuleViolation, message: string) {
    super(message);
    this.name = 'RuleViolationError';
    this.reason = reason;
  }
}
