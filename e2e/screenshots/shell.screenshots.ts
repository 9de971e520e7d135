import { defineScreenState } from '../support/defineScreenState';
import { expect } from '../support/fixtures';

defineScreenState('first-run', {
  variants: ['narrow', 'wide', 'largeText'],
  steps: (page) => expect(page.getByText('No profiles yet')).toBeVisible(),
});

defineScreenState('database-unreadable', {
  failures: ['databaseOpen'],
  steps: (page) => expect(page.getByRole('button', { name: 'Retry' })).toBeVisible(),
});

defineScreenState('database-newer', {
  newerDatabase: true,
  steps: (page) => expect(page.getByText('Update the app to continue')).toBeVisible(),
});
