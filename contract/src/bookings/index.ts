export const bookingProblems = {};
export type BookingEvent = never;
