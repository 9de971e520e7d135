import { randomUUID } from 'expo-crypto';

/** Hermes has no `crypto`, and ical-generator calls `crypto.randomUUID` for every event. */
export function installCryptoGlobal(): void {
  Object.defineProperty(globalThis, 'crypto', { value: { randomUUID }, configurable: true });
}
