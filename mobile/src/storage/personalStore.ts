import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from './session';

/** A store that survives restarts, and is emptied when the session ends. */
export function createPersonalStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: `sekka.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  onSessionEnd(() => store.setState(initial, true));
  return store;
}
