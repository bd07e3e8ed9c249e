import { problem } from '../core/index.js';
import { AUCTION_HOURS } from './rules.js';

const { min, max } = AUCTION_HOURS;

export const requestProblems = {
  auction_length: problem(
    422,
    `An auction lasts from ${min} to ${max} hours`,
    `مدة المزاد من ${min} إلى ${max} ساعة`,
  ),
  auction_past_departure: problem(
    422,
    'The auction must end by the time of departure',
    'يجب أن ينتهي المزاد قبل موعد المغادرة',
  ),
  auction_only: problem(422, 'Only an auction has an end time', 'موعد الانتهاء للمزادات فقط'),
  auction_end_twice: problem(
    422,
    'Give the end time or the length in hours, not both',
    'حدّد موعد الانتهاء أو المدة بالساعات، لا الاثنين معًا',
  ),
  bid_too_high: problem(
    422,
    'Bid {limit} or less to beat the lowest bid',
    'قدّم {limit} أو أقل لتسبق أقل عرض',
  ),
  bid_floor_reached: problem(
    422,
    'The lowest bid is already as low as a price can be',
    'وصل أقل عرض إلى أدنى سعر ممكن',
  ),
  vehicle_too_small: problem(
    422,
    'This vehicle has too few seats for the party',
    'مقاعد هذه المركبة لا تكفي الركاب',
  ),
  own_request: problem(
    403,
    'You cannot make an offer on your own request',
    'لا يمكنك تقديم عرض على طلبك',
  ),
  too_many_open_requests: problem(
    409,
    'You have {limit} open requests. Cancel one first',
    'لديك {limit} طلب مفتوح. ألغِ أحدها أولًا',
  ),
  request_closed: problem(409, 'This request is closed', 'هذا الطلب مغلق'),
  offer_unavailable: problem(409, 'This offer is no longer available', 'لم يعد هذا العرض متاحًا'),
};
