import { openAwardsTroop } from '../support/awardsTroop';
import { expect, test } from '../support/fixtures';
import { printToPdf } from '../support/printToPdf';

const PRINT = 'Print or save as PDF';

test('the papers of 111 awards and of a scout with 30 badges fit their Letter pages', async ({
  app,
}) => {
  async function countPages(buttonName: string | RegExp) {
    await app.pressButton(buttonName);
    return printToPdf(app);
  }

  await openAwardsTroop(app);
  await app.openTab('Reports');
  await app.pressButton(/^Awards/);
  await app.selectScreenTab('Buy 111');
  await app.pressButton(PRINT);
  expect(await countPages(/^Shopping list/)).toBe(1);
  expect(await countPages(/^Advancement report/)).toBe(4);
  await app.pressButton('Close');

  await app.selectScreenTab('Present 111');
  await app.pressButton(PRINT);
  expect(await countPages(/^Ceremony script/)).toBe(2);
  expect(await countPages(/^Bag slips/)).toBe(2);
  await app.pressButton('Close');

  await app.pressButton('Back');
  await app.pressButton(/^Advancement records/);
  await app.getCheckbox(/^Ada Abara/).click();
  await app.getCheckbox(/^Ben Abara/).click();
  expect(await countPages('Print 2 records')).toBe(2);
  await app.pressButton('Back');

  await app.openScout('Theodora Quillon');
  await app.pressButton(/^Eagle worksheet/);
  expect(await countPages(PRINT)).toBe(1);
  await app.pressButton('Back');
  await app.pressButton(/^Advancement record/);
  expect(await countPages(PRINT)).toBe(2);
});
