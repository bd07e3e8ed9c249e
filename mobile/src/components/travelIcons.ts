import type { Amenity, VehicleType } from '@sekka/contract';
import type { IconName } from './Icon';

export const TRAVEL_ICONS: Record<VehicleType | Amenity, IconName> = {
  bus: 'bus',
  van: 'bus-outline',
  car: 'car-sport',
  suv: 'car',
  ac: 'snow-outline',
  wifi: 'wifi-outline',
  usb: 'battery-charging-outline',
  luggage: 'briefcase-outline',
  toilet: 'water-outline',
};
