import { createPersonalStore } from './personalStore';

const KEPT = 5;

/** City ids, newest first. */
export const useRecentCities = createPersonalStore('recentCities', { ids: [] as string[] });

export function rememberCity(id: string): void {
  useRecentCities.setState(({ ids }) => ({
    ids: [id, ...ids.filter((each) => each !== id)].slice(0, KEPT),
  }));
}
