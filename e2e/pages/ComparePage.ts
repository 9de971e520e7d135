import { expect, type Locator, type Page } from '@playwright/test';

export class ComparePage {
  readonly headline: Locator;
  readonly nextWindow: Locator;
  /** The window rows that the list has rendered. Each one's name starts with its date and times. */
  readonly windows: Locator;
  readonly exportButton: Locator;

  constructor(private readonly page: Page) {
    this.headline = page.getByRole('button', { name: /^Longest time together/ });
    this.nextWindow = page.getByRole('button', { name: /^Next time together/ });
    this.windows = page.getByRole('button', { name: /^\w+day \d+ \w+, (\d+:\d\d|Until)/ });
    this.exportButton = page.getByRole('button', { name: 'Export availability PDF' });
  }

  async open(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Compare' }).click();
  }

  async openFilter(name: 'Dates' | 'Minimum length' | 'Hours of day'): Promise<Locator> {
    await this.page.getByRole('button', { name: `${name}, ` }).click();
    return this.page.getByRole('dialog', { name });
  }

  async setDates(from: string, to: string): Promise<void> {
    const sheet = await this.openFilter('Dates');
    await sheet.getByLabel('From', { exact: true }).fill(from);
    await sheet.getByLabel('To', { exact: true }).fill(to);
    await this.confirmSheet(sheet);
  }

  async selectOption(filterName: 'Minimum length' | 'Hours of day', option: string): Promise<void> {
    const sheet = await this.openFilter(filterName);
    await sheet.getByRole('radio', { name: option, exact: true }).click();
    await this.confirmSheet(sheet);
  }

  /** `date` is written as "Saturday 14 March". */
  async expandDay(date: string): Promise<void> {
    await this.page.getByRole('button', { name: date, expanded: false }).click();
  }

  /** Compares the accessible names of the window rows, from top to bottom. */
  async expectWindows(expectedNames: string[]): Promise<void> {
    // The list recycles its rows, so their order in the DOM is not their order on screen.
    const readNames = () =>
      this.windows.evaluateAll((rows) =>
        rows
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((row) => row.ariaLabel),
      );
    await expect.poll(readNames).toEqual(expectedNames);
  }

  private async confirmSheet(sheet: Locator): Promise<void> {
    await sheet.getByRole('button', { name: 'Done' }).click();
    await expect(sheet).toBeHidden();
  }
}
