import { expect, type Page } from '@playwright/test';

export interface ProfileFields {
  name?: string;
  /** The city that the time zone picker lists, such as "New York". */
  city?: string;
  /** Start and end as `HH:mm`. */
  sleep?: [start: string, end: string];
  /** The label of a preset, such as "30 min", "1 h" or "None". */
  travelBefore?: string;
  travelAfter?: string;
  /** The label of a preset, such as "7 h" or "None". */
  recoverySleep?: string;
}

export class ProfileEditorPage {
  constructor(private readonly page: Page) {}

  /** Starts on any tab, and returns to Profiles after `save`. */
  async openNewProfile(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Profiles' }).click();
    await this.page.getByRole('button', { name: 'Add profile' }).click();
    await expect(this.page.getByRole('heading', { name: 'New profile' })).toBeVisible();
  }

  /** Starts on any tab. */
  async openProfile(name: string): Promise<void> {
    await this.page.getByRole('tab', { name: 'Profiles' }).click();
    await this.page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
    await expect(this.page.getByRole('heading', { name: 'Edit profile' })).toBeVisible();
  }

  async fillFields(fields: ProfileFields): Promise<void> {
    const { page } = this;
    if (fields.name !== undefined) {
      await page.getByRole('textbox', { name: 'Name' }).fill(fields.name);
    }
    if (fields.city) {
      await page.getByRole('button', { name: /^Time zone/ }).click();
      await page.getByRole('searchbox').fill(fields.city);
      const option = page.getByRole('button', { name: new RegExp(`^${fields.city}, `) });
      await page.getByRole('dialog', { name: 'Time zone' }).locator(option).first().click();
      await expect(page.getByRole('searchbox')).toBeHidden();
    }
    if (fields.sleep) {
      await page.getByLabel('Sleep starts').fill(fields.sleep[0]);
      await page.getByLabel('Sleep ends').fill(fields.sleep[1]);
    }
    await this.selectDuration('Sleep after a night shift', fields.recoverySleep);
    await this.selectDuration('Travel before work', fields.travelBefore);
    await this.selectDuration('Travel after work', fields.travelAfter);
  }

  async openSection(title: 'Rotation' | 'Exceptions' | 'Commitments'): Promise<void> {
    await this.page.getByRole('button', { name: new RegExp(`^${title}, `) }).click();
  }

  async save(): Promise<void> {
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(this.page.getByRole('heading', { name: /^(New|Edit) profile$/ })).toBeHidden();
  }

  /** `enterRotation` runs in the rotation editor and must save it. */
  async createProfile(fields: ProfileFields, enterRotation?: () => Promise<void>): Promise<void> {
    await this.openNewProfile();
    await this.fillFields(fields);
    if (enterRotation) {
      await this.openSection('Rotation');
      await enterRotation();
      await expect(this.page.getByRole('heading', { name: 'New profile' })).toBeVisible();
    }
    await this.save();
  }

  /** Answers the question that follows the save of a night shift, with a preset such as "7 h". */
  async answerRecoverySleep(presetLabel: string): Promise<void> {
    const sheet = this.page.getByRole('dialog', { name: /^How long do you sleep/ });
    await sheet.getByRole('radio', { name: presetLabel, exact: true }).click();
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(sheet).toBeHidden();
  }

  private async selectDuration(label: string, presetLabel: string | undefined): Promise<void> {
    if (presetLabel === undefined) return;
    await this.page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    const sheet = this.page.getByRole('dialog', { name: label });
    await sheet.getByRole('radio', { name: presetLabel, exact: true }).click();
    await sheet.getByRole('button', { name: 'Done' }).click();
    await expect(sheet).toBeHidden();
  }
}
