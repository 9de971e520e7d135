import type { Locator, Page } from '@playwright/test';

export class ExportPage {
  readonly generateButton: Locator;
  readonly privateNotesSwitch: Locator;
  readonly reminderSwitch: Locator;

  constructor(private readonly page: Page) {
    this.generateButton = page.getByRole('button', { name: 'Generate and share' });
    this.privateNotesSwitch = page.getByRole('switch', { name: 'Include private notes' });
    this.reminderSwitch = page.getByRole('switch', { name: 'Remind me before each shift' });
  }

  async openFromCalendar(): Promise<void> {
    await this.page.getByRole('button', { name: 'Export', exact: true }).click();
    await this.generateButton.waitFor();
  }

  async selectProfile(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async selectFormat(name: 'Monthly PDF' | 'ICS file'): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }
}
