import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ProblemCode } from '@sekka/contract';
import { create } from 'zustand';
import { LANGUAGE_KEY } from '../i18n/language';
import { secrets } from '../platform/secrets';

const SESSION_KEY = 'sekka.session';

/** What secure storage keeps between starts. */
export interface SavedSession {
  token: string;
  /** Lets the PIN be checked offline. Null until a PIN is set. */
  verifier: { salt: string; hash: string } | null;
  wrongPins: number;
  biometricsOn: boolean;
}

export type SessionStage = 'signedOut' | 'needsPin' | 'offerBiometrics' | 'locked' | 'open';

interface SessionState {
  stage: SessionStage;
  saved: SavedSession | null;
  /** Why the last session ended, unless its owner ended it. */
  endedBy: ProblemCode | null;
}

export const useSession = create<SessionState>(() => ({
  stage: 'signedOut',
  saved: null,
  endedBy: null,
}));

const cleaners = new Set<() => void>();

/** For anything that holds a person's data in memory. */
export function onSessionEnd(clean: () => void): void {
  cleaners.add(clean);
}

export async function restoreSession(): Promise<void> {
  const stored = await secrets.read(SESSION_KEY);
  if (stored === null) return;
  const saved = JSON.parse(stored) as SavedSession;
  useSession.setState({ saved, stage: saved.verifier ? 'locked' : 'needsPin' });
}

export async function beginSession(token: string): Promise<void> {
  const saved = { token, verifier: null, wrongPins: 0, biometricsOn: false };
  await secrets.write(SESSION_KEY, JSON.stringify(saved));
  useSession.setState({ saved, stage: 'needsPin', endedBy: null });
}

export async function updateSession(change: Partial<SavedSession>): Promise<void> {
  const before = useSession.getState().saved;
  if (before === null) return;
  const saved = { ...before, ...change };
  useSession.setState({ saved });
  await secrets.write(SESSION_KEY, JSON.stringify(saved));
}

export function setStage(stage: 'offerBiometrics' | 'open'): void {
  if (useSession.getState().saved) useSession.setState({ stage });
}

/** However a session ends, the device keeps nothing but its language. */
export async function endSession(endedBy: ProblemCode | null = null): Promise<void> {
  useSession.setState({ saved: null, stage: 'signedOut', endedBy });
  for (const clean of cleaners) clean();
  await secrets.remove(SESSION_KEY);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== LANGUAGE_KEY));
}
