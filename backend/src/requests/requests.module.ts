import { Module } from '@nestjs/common';
import { RequestClosing } from './request-closing.js';
import { RequestNews } from './request-news.js';
import { RequestReader } from './request-reader.js';
import { RequestWatchers } from './request-watchers.js';

@Module({
  providers: [RequestReader, RequestWatchers, RequestNews, RequestClosing],
  exports: [RequestReader, RequestClosing],
})
export class RequestsModule {}
