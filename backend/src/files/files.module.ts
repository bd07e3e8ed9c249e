import { join } from 'node:path';
import { Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.js';
import { FileStorage, LocalFileStorage } from './file-storage.js';
import { FilesController } from './files.controller.js';
import { Images } from './images.js';
import { UnusedFiles } from './unused-files.js';

@Module({
  controllers: [FilesController],
  providers: [
    Images,
    UnusedFiles,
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
