import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SecureStorage } from '@/lib/services/secureStorage';

export const PIN_LENGTH = 4;
export const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
export const FREE_ATTEMPT_COUNT = 5;
/** The delays trust the phone's clock, which anyone can move. This limit does not. */
export const MAX_ATTEMPT_COUNT = 10;
const FIRST_DELAY_MS = 30_000;

interface StoredPin {
  salt: string;
  hash: string;
  failureCount: number;
  lastFailureTime: number;
}

export type PinResult =
  | { outcome: 'correct' }
  | { outcome: 'wrong' }
  | { outcome: 'delayed'; remainingMs: number }
  | { outcome: 'blocked' };

function getStorageKey(userId: string): string {
  return `pin.${userId}`;
}

/** No hash makes four digits hard to guess; the secure store protects the PIN, and the hash keeps it unread. */
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + pin)));
}

function writeStoredPin(storage: SecureStorage, userId: string, storedPin: StoredPin): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(storedPin));
}

function getRemainingDelayMs({ failureCount, lastFailureTime }: StoredPin, now: Date): number {
  const elapsedMs = now.getTime() - lastFailureTime;
  // A clock that was reset to the past must not lock the user out for years.
  if (failureCount < FREE_ATTEMPT_COUNT || elapsedMs < 0) return 0;
  return Math.max(0, FIRST_DELAY_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT) - elapsedMs);
}

export async function hasPin(storage: SecureStorage, userId: string): Promise<boolean> {
  return (await storage.getItem(getStorageKey(userId))) !== null;
}

export function savePin(storage: SecureStorage, userId: string, pin: string, salt: string): Promise<void> {
  return writeStoredPin(storage, userId, {
    salt,
    hash: hashPin(pin, salt),
    failureCount: 0,
    lastFailureTime: 0,
  });
}

export function removePin(storage: SecureStorage, userId: string): Promise<void> {
  return storage.removeItem(getStorageKey(userId));
}

/** Failures are stored, so restarting the app does not reset them. */
export async function checkPin(
  storage: SecureStorage,
  userId: string,
  pin: string,
  now: Date,
): Promise<PinResult> {
  const json = await storage.getItem(getStorageKey(userId));
  if (json === null) return { outcome: 'blocked' };
  const storedPin = JSON.parse(json) as StoredPin;
  if (storedPin.failureCount >= MAX_ATTEMPT_COUNT) return { outcome: 'blocked' };

  const remainingMs = getRemainingDelayMs(storedPin, now);
  if (remainingMs > 0) return { outcome: 'delayed', remainingMs };

  const isCorrect = hashPin(pin, storedPin.salt) === storedPin.hash;
  const failureCount = isCorrect ? 0 : storedPin.failureCount + 1;
  await writeStoredPin(storage, userId, { ...storedPin, failureCount, lastFailureTime: now.getTime() });
  if (isCorrect) return { outcome: 'correct' };
  return { outcome: failureCount >= MAX_ATTEMPT_COUNT ? 'blocked' : 'wrong' };
}

/** A clock that moved backwards hides how long the app was away, so it locks too. */
export function shouldLockAfterBackground(backgroundedAt: Date, now: Date): boolean {
  const elapsedMs = now.getTime() - backgroundedAt.getTime();
  return elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
}
