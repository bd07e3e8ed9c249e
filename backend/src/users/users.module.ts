import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({ imports: [FilesModule], controllers: [UsersController], providers: [UsersService] })
export class UsersModule {}
