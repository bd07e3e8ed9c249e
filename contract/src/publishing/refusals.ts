import { problem } from '../core/index.js';

export const MAX_TRIP_DAYS = 7;

export const publishingProblems = {
  too_many_seats: problem(
    422,
    'Too many seats: the vehicle has {limit}',
    'عدد المقاعد أكبر من سعة المركبة، وهي {limit}',
  ),
  arrival_before_departure: problem(
    422,
    'The arrival must be after the departure',
    'يجب أن يكون الوصول بعد المغادرة',
  ),
  trip_too_long: problem(
    422,
    `The arrival must be within ${MAX_TRIP_DAYS} days of the departure`,
    `يجب أن يكون الوصول خلال ${MAX_TRIP_DAYS} أيام من المغادرة`,
  ),
  repeated_city: problem(422, 'The route already has this city', 'هذه المدينة موجودة في المسار'),
  stop_time_order: problem(
    422,
    'Stop times must run in order, between departure and arrival',
    'يجب أن تكون مواعيد المحطات مرتبة، وبين المغادرة والوصول',
  ),
  stop_times_count: problem(
    422,
    'Give one time, or null, for each stop',
    'حدّد موعدًا واحدًا لكل محطة أو اتركه فارغًا',
  ),
  vehicle_busy: problem(
    409,
    'This vehicle has another trip or booking at that time',
    'لهذه المركبة رحلة أو حجز آخر في هذا الوقت',
  ),
  trip_has_bookings: problem(
    409,
    'A trip with bookings cannot be edited',
    'لا يمكن تعديل رحلة عليها حجوزات',
  ),
  trip_over: problem(
    409,
    'This trip has left or was cancelled, so it cannot be changed',
    'غادرت هذه الرحلة أو أُلغيت، فلا يمكن تغييرها',
  ),
  already_published: problem(
    409,
    'This trip is already published, and cannot become a draft',
    'هذه الرحلة منشورة بالفعل، ولا يمكن إعادتها مسودة',
  ),
  too_many_routes: problem(
    422,
    'You can save at most {limit} routes',
    'الحد الأقصى لعدد المسارات المحفوظة {limit}',
  ),
};
