import { join } from 'node:path';
import { Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { FileStorage, LocalFileStorage } from './file-storage.js';
import { FilesController } from './files.controller.js';
import { Images } from './images.js';

@Module({
  controllers: [FilesController],
  providers: [
    Images,
    {
      provide: FileStorage,
      inject: [SETTINGS],
      useFactory: ({ DATA_DIR }: Settings): FileStorage =>
        new LocalFileStorage(join(DATA_DIR, 'files')),
    },
  ],
  exports: [Images],
})
export class FilesModule {}
