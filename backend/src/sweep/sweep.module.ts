import { Global, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { Sweeper } from './sweeper.js';

@Global()
@Module({ imports: [ScheduleModule.forRoot()], providers: [Sweeper], exports: [Sweeper] })
export class SweepModule {}
