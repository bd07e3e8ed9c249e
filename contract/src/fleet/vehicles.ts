import { z } from 'zod';
import {
  type Endpoint,
  id,
  latinDigits,
  LIMITS,
  pageOf,
  pageQuery,
  problem,
  text,
  wholeNumber,
} from '../core/index.js';
import { AMENITIES, publicVehicle, VEHICLE_TYPES } from '../trips/index.js';

export const fleetProblems = {
  unknown_vehicle: problem(422, 'Choose one of your own vehicles', 'اختر إحدى مركباتك'),
  bad_plate: problem(
    422,
    'Enter the letters and digits on the plate',
    'أدخل الحروف والأرقام المكتوبة على اللوحة',
  ),
  too_many_vehicles: problem(
    422,
    'An account holds at most {limit} vehicles',
    'الحد الأقصى لعدد المركبات في الحساب {limit}',
  ),
  vehicle_in_use: problem(
    409,
    'Coming trips, bookings or offers still use this vehicle',
    'هذه المركبة مرتبطة برحلات أو حجوزات أو عروض قادمة',
  ),
  seats_promised: problem(
    409,
    'A coming trip, booking or offer needs {limit} of these seats',
    'لديك رحلة أو حجز أو عرض قادم يحتاج إلى {limit} من هذه المقاعد',
  ),
};

export const MAX_VEHICLE_PHOTOS = 8;
const OLDEST_YEAR = 1950;

/** Kept with Latin digits, capitals and single spaces, however it was typed. */
const plate = text(40)
  .transform((typed) => latinDigits(typed).replaceAll('ـ', '').replace(/\s+/g, ' ').toUpperCase())
  .pipe(
    z
      .string()
      .min(1)
      .max(20)
      .regex(/[\p{L}\d]/u, 'bad_plate'),
  );

/** A vehicle's id in a form, where an empty one means that none was chosen. */
export const vehicleChoice = z.string().min(1).pipe(id);

/** Chosen once for each form. A create that repeats it saves over the record that it first made. */
export const formKey = id.optional();

const vehicleDetails = z.strictObject({
  type: z.enum(VEHICLE_TYPES),
  make: text(LIMITS.name).min(1),
  model: text(LIMITS.name).min(1),
  year: wholeNumber(OLDEST_YEAR, 2100),
  plate,
  seats: wholeNumber(1, LIMITS.seats),
  amenities: z
    .array(z.enum(AMENITIES))
    .transform((chosen) => AMENITIES.filter((amenity) => chosen.includes(amenity))),
  photoKeys: z
    .array(id)
    .min(1)
    .max(MAX_VEHICLE_PHOTOS)
    .transform((keys) => [...new Set(keys)]),
});
export type VehicleDetails = z.output<typeof vehicleDetails>;

/** A vehicle as its owner sees it. */
export const ownVehicle = publicVehicle.extend({
  id: z.uuid(),
  ownerId: z.uuid(),
  plate: z.string(),
  active: z.boolean(),
});
export type OwnVehicle = z.infer<typeof ownVehicle>;

export const fleetApi = {
  list: {
    method: 'GET',
    path: '/vehicles',
    summary: "The caller's vehicles, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownVehicle),
  },
  get: {
    method: 'GET',
    path: '/vehicles/:id',
    summary: "One of the caller's vehicles",
    access: 'member',
    reply: ownVehicle,
  },
  create: {
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle',
    access: 'member',
    status: 201,
    body: vehicleDetails.extend({
      amenities: vehicleDetails.shape.amenities.default([]),
      formKey,
    }),
    reply: ownVehicle,
  },
  update: {
    method: 'PATCH',
    path: '/vehicles/:id',
    summary: 'Change some details of a vehicle',
    access: 'member',
    body: vehicleDetails.partial(),
    reply: ownVehicle,
  },
  remove: {
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Remove a vehicle that nothing coming uses. Past trips keep it',
    access: 'member',
  },
} as const satisfies Record<string, Endpoint>;
