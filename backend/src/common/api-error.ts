import {
  describeProblem,
  type ErrorBody,
  problemCode,
  PROBLEMS,
  type ProblemTag,
} from '@sekka/contract';

const MAX_FIELDS = 20;

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[] | undefined;
  keys?: string[];
}

/** A refusal from the contract's catalogue. `extra` joins the reply, such as `retryAfter`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(tag: ProblemTag, extra: Partial<ErrorBody> = {}) {
    super(extra.message ?? describeProblem(tag, 'en'));
    const code = problemCode(tag);
    this.status = PROBLEMS[code].status;
    this.body = { code, message: this.message, ...extra };
  }

  /** Refuses named fields. The first one's problem is the reply's code. */
  static atFields(fields: Record<string, ProblemTag>, extra: Partial<ErrorBody> = {}): ApiError {
    const entries = Object.entries(fields);
    const message = entries.map(([name, tag]) => `${name}: ${describeProblem(tag, 'en')}`);
    const [first = 'invalid'] = Object.values(fields);
    return new ApiError(first, { message: message.join('; '), fields, ...extra });
  }

  static fromIssues(issues: readonly Issue[]): ApiError {
    const fields = new Map<string, ProblemTag>();
    for (const { message, path = [], keys = [] } of issues.slice(0, MAX_FIELDS)) {
      const steps = path.map((step) => String(typeof step === 'object' ? step.key : step));
      const name = [...steps, ...keys.slice(0, 1)].join('.').slice(0, 100) || 'body';
      const known = message.startsWith(problemCode(message));
      if (!fields.has(name)) fields.set(name, known ? (message as ProblemTag) : 'invalid');
    }
    return ApiError.atFields(Object.fromEntries(fields));
  }
}

/** The record, or 404. Also the answer for a record that is not the caller's to see. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new ApiError('not_found');
  return row;
}
