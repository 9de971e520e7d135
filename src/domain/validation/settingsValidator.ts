import { type } from 'arktype';

import type { Settings } from '../types';
import { createValidator } from './createValidator';
import { BOOLEAN_MESSAGE } from './fieldTypes';

const SettingsInput = type({ '+': 'reject', weekStart: '0 | 1', hour24: 'boolean' });

export const settingsValidator = createValidator<Settings, Settings>({
  schema: SettingsInput,
  normalize: (input) => input,
  messages: { weekStart: 'The week starts on 0 (Sunday) or 1 (Monday)', hour24: BOOLEAN_MESSAGE },
});
