import type { Locator, Page } from '@playwright/test';

async function getCenter(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The month grid of the Calendar tab and of the month editor. */
export class CalendarPage {
  constructor(private readonly page: Page) {}

  /** `dayAndMonth` is written as "12 March". */
  getCell(dayAndMonth: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^\\w+day ${dayAndMonth},`) });
  }

  /** `month` is written as "March 2026". */
  getTitle(month: string): Locator {
    return this.page.getByRole('button', { name: `${month}, choose a month` });
  }

  /** Returns the days of `monthName` whose description starts with `shiftText`, once there is one. */
  async listDaysWithShift(monthName: string, shiftText: string): Promise<number[]> {
    const name = new RegExp(`^\\w+day \\d+ ${monthName}, ${shiftText}`);
    const cells = this.page.getByRole('button', { name });
    await cells.first().waitFor();
    const labels = await cells.evaluateAll((elements) =>
      elements.map(({ ariaLabel }) => ariaLabel),
    );
    return labels.map((label) => Number(label?.split(' ')[1]));
  }

  async dragBetween(firstDayAndMonth: string, lastDayAndMonth: string): Promise<void> {
    const start = await getCenter(this.getCell(firstDayAndMonth));
    const end = await getCenter(this.getCell(lastDayAndMonth));
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    // The gestures of the grid activate only on a sideways start.
    await this.page.mouse.move(start.x + (end.x < start.x ? -20 : 20), start.y, { steps: 4 });
    await this.page.mouse.move(end.x, end.y, { steps: 8 });
    await this.page.mouse.up();
  }

  async openMonthEditor(): Promise<void> {
    await this.page.getByRole('button', { name: 'Paint the month' }).click();
  }

  async selectShiftType(label: string): Promise<void> {
    await this.page.getByRole('radio', { name: new RegExp(`^${label}\\b`) }).click();
  }

  async assignShift(label: string, daysAndMonths: string[]): Promise<void> {
    await this.selectShiftType(label);
    for (const dayAndMonth of daysAndMonths) await this.getCell(dayAndMonth).click();
  }
}
