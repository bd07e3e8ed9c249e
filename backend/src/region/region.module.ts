import { Module } from '@nestjs/common';
import { RegionController } from './region.controller.js';

@Module({ controllers: [RegionController] })
export class RegionModule {}
