import {
  applyDecorators,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Put,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiResponse } from '@nestjs/swagger';
import { type Endpoint, errorBody, id } from '@sekka/contract';
import { found } from './api-error.js';
import { JsonBodyGuard } from './json-body.guard.js';

export const ENDPOINT = Symbol('ENDPOINT');

const METHODS = { GET: Get, POST: Post, PUT: Put, PATCH: Patch, DELETE: Delete };

/** Binds a handler to a contract endpoint: its path, status, access rule and documentation. */
export function Route(endpoint: Endpoint): MethodDecorator {
  const status = endpoint.status ?? (endpoint.reply ? 200 : 204);
  return applyDecorators(
    METHODS[endpoint.method](endpoint.path),
    HttpCode(status),
    SetMetadata(ENDPOINT, endpoint),
    ApiOperation({ summary: endpoint.summary }),
    ApiResponse({ status, description: 'Success', standardSchema: endpoint.reply }),
    ApiResponse({ status: 'default', description: 'A refusal', standardSchema: errorBody }),
    ...(endpoint.access === 'anyone' ? [] : [ApiBearerAuth()]),
    ...(endpoint.body && !endpoint.multipart ? [UseGuards(JsonBodyGuard)] : []),
  );
}

/** A record's id in the path. One that cannot be an id names no record, so it gets 404. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, { transform: (value: unknown): string => found(id.safeParse(value).data) });
}
