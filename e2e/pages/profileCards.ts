import { expect, type Locator, type Page } from '@playwright/test';

export function getCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export async function getCardTop(page: Page, name: string): Promise<number> {
  return (await getCard(page, name).boundingBox())?.y ?? Number.NaN;
}

/** The grid ignores touches for its first frames, until it has positioned each card absolutely. */
async function waitUntilSortable(card: Locator): Promise<void> {
  const positionedItem = card.locator('xpath=ancestor::*[contains(@style, "position: absolute")]');
  await expect(positionedItem.first()).toBeAttached();
}

/** Drags the card of `name` by its handle onto the card of `targetName`, which is above it. */
export async function dragCardAbove(page: Page, name: string, targetName: string): Promise<void> {
  await waitUntilSortable(getCard(page, name));
  await page.getByTestId(`drag-handle-${name}`).hover();
  const targetTop = await getCardTop(page, targetName);
  await page.mouse.down();
  // The card grows once the drag is active.
  await expect.poll(async () => (await getCard(page, name).boundingBox())?.x).toBeLessThan(16);
  await page.mouse.move(350, targetTop + 20, { steps: 15 });
  await expect.poll(() => getCardTop(page, targetName)).toBeGreaterThan(targetTop + 50);
  await page.mouse.up();
}
