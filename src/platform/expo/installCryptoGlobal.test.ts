import ical from 'ical-generator';

import { installCryptoGlobal } from './installCryptoGlobal';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));

test('lets ical-generator create an event in a runtime without crypto', () => {
  delete globalThis.crypto;

  installCryptoGlobal();

  expect(
    ical()
      .createEvent({ start: new Date(0) })
      .id(),
  ).toBe('uuid-from-expo-crypto');
});
