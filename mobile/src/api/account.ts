import { authApi, MAX_TRIES, meApi, type ReplyOf } from '@sekka/contract';
import { onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useLanguageStore } from '../i18n/language';
import { beginSession, endSession, setStage, updateSession, useSession } from '../storage/session';
import { call } from './client';
import { isFailure, isTransient } from './failure';
import { remember } from './queries';

// Both have a way forward without the server, so neither waits the usual 15 s for it.
const BRIEF = { timeout: 4000 };

function pinHash(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}

async function keepVerifier(pin: string): Promise<void> {
  const salt = randomUUID();
  await updateSession({ verifier: { salt, hash: await pinHash(salt, pin) }, wrongPins: 0 });
}

async function matchesVerifier(pin: string): Promise<boolean> {
  const verifier = useSession.getState().saved?.verifier;
  return !!verifier && verifier.hash === (await pinHash(verifier.salt, pin));
}

export function requestCode(phone: string): Promise<ReplyOf<typeof authApi.requestCode>> {
  const { language } = useLanguageStore.getState();
  return call(authApi.requestCode, { body: { phone, language } });
}

export async function signIn(phone: string, code: string): Promise<void> {
  const { language } = useLanguageStore.getState();
  const { token, user } = await call(authApi.verifyCode, { body: { phone, code, language } });
  remember(meApi.get, {}, user);
  await beginSession(token);
}

export async function setPin(body: {
  pin: string;
  name?: string;
  currentPin?: string;
}): Promise<void> {
  // On a first PIN the server ignores `currentPin`; it makes a retry after a lost reply succeed.
  remember(meApi.get, {}, await call(authApi.setPin, { body: { currentPin: body.pin, ...body } }));
  await keepVerifier(body.pin);
}

/** The device forgets the session even when the server cannot be told. */
export async function signOut(reason: 'pin_locked' | null = null): Promise<void> {
  try {
    if (onlineManager.isOnline()) await call(authApi.signOut, {}, BRIEF);
  } catch (error) {
    if (!isTransient(error) && !isFailure(error, 'unauthenticated')) throw error;
  } finally {
    await endSession(reason);
  }
}

/** The server judges a PIN when it can be reached, and the stored verifier when it cannot. */
async function isRightPin(pin: string): Promise<boolean> {
  try {
    if (onlineManager.isOnline()) {
      remember(meApi.get, {}, await call(authApi.unlock, { body: { pin } }, BRIEF));
      return true;
    }
  } catch (error) {
    if (isFailure(error, 'wrong_pin')) return false;
    if (!isTransient(error)) throw error;
  }
  return matchesVerifier(pin);
}

/** One of the five tries. Gives null if it passed, or else the tries that are left. */
async function spendTry(passes: () => Promise<boolean>): Promise<number | null> {
  // Counted before it is checked, so that closing the app mid-try earns no extra one.
  const wrongPins = (useSession.getState().saved?.wrongPins ?? 0) + 1;
  await updateSession({ wrongPins });
  try {
    if (wrongPins <= MAX_TRIES && (await passes())) return null;
  } catch (error) {
    // A call that failed gave no verdict, so it costs no try.
    await updateSession({ wrongPins: wrongPins - 1 });
    throw error;
  }
  if (wrongPins >= MAX_TRIES) await signOut('pin_locked');
  return Math.max(0, MAX_TRIES - wrongPins);
}

/** Opens the app and gives null, or gives the tries that are left. */
export function unlock(pin: string): Promise<number | null> {
  return spendTry(async () => {
    if (!(await isRightPin(pin))) return false;
    await keepVerifier(pin);
    setStage('open');
    return true;
  });
}

/** Gives null once it is changed, or the tries that are left at the current PIN. */
export function changePin(currentPin: string, pin: string): Promise<number | null> {
  const changeFrom = async (from: string): Promise<boolean> => {
    try {
      await setPin({ pin, currentPin: from });
      return true;
    } catch (error) {
      if (isFailure(error, 'wrong_pin')) return false;
      throw error;
    }
  };
  // If only the server disowns the current PIN, an earlier try went through and its reply was lost.
  return spendTry(
    async () =>
      (await changeFrom(currentPin)) || ((await matchesVerifier(currentPin)) && changeFrom(pin)),
  );
}

export async function deleteAccount(): Promise<void> {
  await call(meApi.remove, {});
  await endSession();
}
