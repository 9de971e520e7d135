import { expect, type Locator, type Page } from '@playwright/test';

export interface ShiftFields {
  name?: string;
  /** `HH:mm`. */
  start?: string;
  end?: string;
}

export interface CustomRotation {
  /** `YYYY-MM-DD`. */
  anchorDate: string;
  cycleLength: number;
  shift: Required<ShiftFields>;
  /** One-based. */
  dayNumbers: number[];
}

/** Drives the rotation editor, and the same fields in the exception editor. */
export class RotationEditorPage {
  constructor(private readonly page: Page) {}

  /** `dayNumber` is one-based. */
  getDay(dayNumber: number): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^Day ${dayNumber}, `) });
  }

  /** Starts in the pattern picker and answers "Which day is today?". */
  async choosePattern(name: string, todayDayNumber: number): Promise<void> {
    await this.page.getByRole('searchbox', { name: 'Search patterns' }).fill(name);
    await this.page
      .getByRole('button', { name: `${name}, ` })
      .first()
      .click();
    await this.page
      .getByRole('group', { name: 'Days of the pattern' })
      .locator(this.getDay(todayDayNumber))
      .click();
  }

  async setCycleLength(cycleLength: number): Promise<void> {
    await this.page.getByRole('button', { name: /^Repeats every/ }).click();
    const sheet = this.page.getByRole('dialog', { name: 'Repeats every' });
    await sheet.getByRole('radio', { name: new RegExp(`^${cycleLength} days?$`) }).click();
    await expect(sheet).toBeHidden();
  }

  /** Fills the card with the one-based `shiftNumber` in an open shift form. */
  async fillShift({ name, start, end }: ShiftFields, shiftNumber = 1): Promise<void> {
    const card = this.page.getByRole('group', { name: `Shift ${shiftNumber}` });
    if (name !== undefined) await card.getByRole('textbox', { name: 'Shift name' }).fill(name);
    if (start !== undefined) await card.getByLabel('Starts').fill(start);
    if (end !== undefined) await card.getByLabel('Ends').fill(end);
  }

  /** Leaves the new shift selected. */
  async createShift(fields: ShiftFields): Promise<void> {
    await this.page.getByRole('button', { name: 'New shift' }).click();
    await this.fillShift(fields);
    await this.page.getByRole('button', { name: 'Done' }).click();
    await expect(this.page.getByRole('dialog', { name: 'New shift' })).toBeHidden();
  }

  async dragAcrossDays(firstDayNumber: number, lastDayNumber: number): Promise<void> {
    const { mouse } = this.page;
    await this.getDay(firstDayNumber).hover();
    const first = await this.getDayCenter(firstDayNumber);
    const last = await this.getDayCenter(lastDayNumber);
    await mouse.down();
    // A drag that starts vertically scrolls instead.
    await mouse.move(first.x + 18, first.y, { steps: 4 });
    await mouse.move(last.x, last.y, { steps: 8 });
    await mouse.up();
  }

  /** Starts in the pattern picker, and ends after Save. */
  async enterCustomRotation(rotation: CustomRotation): Promise<void> {
    await this.page.getByRole('button', { name: /^Build my own/ }).click();
    await this.page.getByLabel('Day 1 is').fill(rotation.anchorDate);
    await this.setCycleLength(rotation.cycleLength);
    await this.createShift(rotation.shift);
    for (const dayNumber of rotation.dayNumbers) await this.getDay(dayNumber).click();
    await this.save();
  }

  async save(): Promise<void> {
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(this.page.getByRole('group', { name: 'Days of the rotation' })).toBeHidden();
  }

  private async getDayCenter(dayNumber: number) {
    const box = await this.getDay(dayNumber).boundingBox();
    if (!box) throw new Error(`The cell with dayNumber ${dayNumber} is not visible`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
}
