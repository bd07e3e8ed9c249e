import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  HttpException,
  Injectable,
  PayloadTooLargeException,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { IMAGE_LIMITS } from '@sekka/contract';
import type { Observable } from 'rxjs';
import type { CallerRequest } from '../auth/caller.js';
import { ApiError } from '../common/api-error.js';
import { RateLimits } from '../limits/rate-limits.js';

const limits = { fileSize: IMAGE_LIMITS.bytes, files: 1, fields: 10, fieldSize: 1000 };

/** The form is held in memory, so whatever fails while it is read is the sender's doing. */
function refusalOf(error: unknown): ApiError {
  if (error instanceof PayloadTooLargeException) {
    const message = `A photo can be at most ${IMAGE_LIMITS.bytes / 2 ** 20} MB`;
    return new ApiError('too_large', { message });
  }
  const cause = error instanceof HttpException ? ` (${error.message.slice(0, 100)})` : '';
  const message = `Send multipart/form-data with one photo in the field "file"${cause}`;
  return new ApiError('malformed', { message });
}

@Injectable()
class ImageForm {
  private readonly form = new (FileInterceptor('file', { limits }))();

  constructor(private readonly rateLimits: RateLimits) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const { caller } = context.switchToHttp().getRequest<CallerRequest>();
    await this.rateLimits.spend('uploadByAccount', caller?.user.id);
    try {
      return await this.form.intercept(context, next);
    } catch (error) {
      throw refusalOf(error);
    }
  }
}

/** Reads a multipart form with one `file`. `textFields` are its other fields, for OpenAPI. */
export function TakesImage(...textFields: string[]): MethodDecorator {
  const properties = {
    ...Object.fromEntries(textFields.map((name) => [name, { type: 'string' }])),
    file: { type: 'string', format: 'binary' },
  };
  return applyDecorators(
    UseInterceptors(ImageForm),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: ['file'], properties } }),
  );
}
