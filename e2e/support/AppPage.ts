import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Operates the browser preview through accessible roles and names, as a user would. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** `query` selects a scenario of the preview, such as `{ sample: '40' }`. */
  async open(query: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(query).toString()}`);
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getCheckbox(name: Name): Locator {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores text on screens that are mounted but covered. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByTestId('tab-bar').getByRole('tab', { name }).click();
  }

  /** Selects an underlined tab within the current screen. */
  async selectScreenTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).first().click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async searchFor(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
  }

  async chooseDate(label: string, date: string): Promise<void> {
    const field = this.getButton(new RegExp(`^${label},`));
    await field.click();
    await this.page.locator('input[type=date]').fill(date);
    await field.click();
  }

  async openScout(name: string): Promise<void> {
    await this.openTab('Scouts');
    await this.searchFor(name);
    await this.pressButton(new RegExp(`^${name},`));
  }

  async addScout(firstName: string): Promise<void> {
    await this.pressButton('Add scout');
    await this.fillField('First name', firstName);
    await this.pressButton('Save');
    await this.getHeading(firstName).waitFor();
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error('The row to swipe has no bounding box.');
    await this.page.mouse.down();
    await this.page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** A virtualized list mounts a distant row only when it is scrolled toward it. */
  async scrollUntilVisible(row: Locator): Promise<void> {
    await expect(async () => {
      if (!(await row.isVisible())) await this.scrollBy(200);
      await expect(row).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 20_000 });
  }

  async scrollBy(offset: number): Promise<void> {
    await this.page.mouse.move(8, (this.page.viewportSize()?.height ?? 0) / 2);
    await this.page.mouse.wheel(0, offset);
  }
}
