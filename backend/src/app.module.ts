import { type DynamicModule, Module, type ValueProvider } from '@nestjs/common';
import { ActivityModule } from './activity/activity.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { DeletionModule } from './deletion/deletion.module.js';
import { DemoModule } from './demo/demo.module.js';
import { FilesModule } from './files/files.module.js';
import { FleetModule } from './fleet/fleet.module.js';
import { HealthModule } from './health/health.module.js';
import { LimitsModule } from './limits/limits.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PublishingModule } from './publishing/publishing.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { RedisModule } from './redis/redis.module.js';
import { RegionModule } from './region/region.module.js';
import { RequestsModule } from './requests/requests.module.js';
import { SearchModule } from './search/search.module.js';
import { SweepModule } from './sweep/sweep.module.js';
import { TripsModule } from './trips/trips.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    RedisModule,
    LimitsModule,
    SweepModule,
    RealtimeModule,
    // Search comes first among the routes, which Express tries in order.
    SearchModule,
    AuthModule,
    HealthModule,
    RegionModule,
    UsersModule,
    FilesModule,
    TripsModule,
    NotificationsModule,
    VerificationModule,
    FleetModule,
    PublishingModule,
    BookingsModule,
    RequestsModule,
    ActivityModule,
    DeletionModule,
    DemoModule,
  ],
})
export class AppModule {
  /** `basics` are what is checked and opened before Nest starts; every module can inject them. */
  static with(basics: ValueProvider[], imports: DynamicModule['imports']): DynamicModule {
    const exports = basics.map(({ provide }) => provide);
    return { module: AppModule, global: true, providers: basics, exports, imports };
  }
}
