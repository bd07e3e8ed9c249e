import { createPersonalStore } from './personalStore';

export const MAX_COMPARED = 3;

/** A trip, and the cities between which the passenger would ride it. */
export interface ComparedTrip {
  id: string;
  from: string;
  to: string;
}

export interface ChosenTrip extends ComparedTrip {
  departAt: string;
}

export const useCompareStore = createPersonalStore<{ chosen: ChosenTrip[] }>('compare', {
  chosen: [],
});

export function setChosen(chosen: ChosenTrip[]): void {
  useCompareStore.setState({ chosen });
}

export function unchoose(id: string): void {
  setChosen(useCompareStore.getState().chosen.filter((trip) => trip.id !== id));
}
