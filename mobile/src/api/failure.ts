import { type ErrorBody, errorBody, type ProblemCode } from '@sekka/contract';
import { type AxiosError } from 'axios';

/** A call that the server refused, or that got no answer. */
export class ApiFailure extends Error {
  readonly code: ProblemCode | 'unreachable' | 'timedOut';
  /** The problem at each refused field. */
  readonly fields: Record<string, string>;

  constructor(
    readonly body: ErrorBody,
    /** 0 when nothing came back. */
    readonly status: number,
  ) {
    super(body.message);
    this.code = body.code as ApiFailure['code'];
    this.fields = body.fields ?? {};
  }

  static from({ response, code, message }: AxiosError): ApiFailure {
    if (!response) {
      return new ApiFailure(
        { code: code === 'ECONNABORTED' ? 'timedOut' : 'unreachable', message },
        0,
      );
    }
    // A proxy's error page is not in our shape.
    const body = errorBody.safeParse(response.data).data ?? { code: 'unavailable', message };
    return new ApiFailure(body, response.status);
  }

  /** The server gave no verdict, so the same call may yet succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function isFailure(error: unknown, code: ApiFailure['code']): error is ApiFailure {
  return error instanceof ApiFailure && error.code === code;
}

export function isTransient(error: unknown): boolean {
  return error instanceof ApiFailure && error.isTransient;
}
