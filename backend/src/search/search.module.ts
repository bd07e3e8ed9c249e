import { Module } from '@nestjs/common';
import { AlternativesService } from './alternatives.service.js';
import { PopularService } from './popular.service.js';
import { SearchReader } from './search-reader.js';
import { SearchController } from './search.controller.js';
import { SearchService } from './search.service.js';

@Module({
  controllers: [SearchController],
  providers: [SearchReader, SearchService, AlternativesService, PopularService],
})
export class SearchModule {}
