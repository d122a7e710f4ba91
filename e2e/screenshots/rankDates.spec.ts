import { getRankRequirements } from '@/catalogue';
import { buildScout, mapIdsToDate } from '@test/builders';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTroop } from '../support/openTroop';

test('a group sign-off across ranks, and the earned rank', async ({ app, page }) => {
  await app.open();
  await app.addScout('Ben');
  await app.openTab('Troop');
  await app.pressButton('Group advancement');
  await app.pressButton(/^Scout,/);
  for (const number of '1a 1b 1c 1d 1e 1f 2a 2b 2c 2d 3a 3b 4a 4b 5 6a 6b'.split(' ')) {
    await app.getCheckbox(new RegExp(`^Scout ${number},`)).click();
  }
  await page.getByRole('radio', { name: 'Second Class' }).click();
  await app.getCheckbox(/^Second Class 1b,/).click();
  await captureScreen(app, 'group-several-ranks');
  await app.pressButton('Next: choose scouts');
  await app.pressButton('Select all');
  await app.pressButton('Next: choose the date');
  await captureScreen(app, 'group-several-ranks-confirm');
  await app.pressButton('Confirm');
  await app.openTab('Scouts');
  await app.scrollBy(1200);
  await app.getCheckbox(/^Scout 7,/).click();
  await app.pressButton('Save');
  await captureScreen(app, 'rank-earned');
  await app.pressButton('See what’s next');
  await app.pressButton(/^Tenderfoot, \d+ left/);
  await captureScreen(app, 'detail-locked-count');
  await app.openTab('Reports');
  await app.pressButton(/^Record check/);
  await captureScreen(app, 'record-check-empty');
  await app.pressButton('Back');
  await app.pressButton(/^Committee report/);
  await page.getByRole('switch', { name: 'Looking ahead' }).click();
  await captureScreen(app, 'committee-looking-ahead');
});

test('the earned rank with reduced motion', async ({ app, page }) => {
  const requirementIds = getRankRequirements('tenderfoot').map(({ id }) => id);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTroop(app, [
    buildScout({
      ranks: { scout: '2026-06-02' },
      requirements: mapIdsToDate(requirementIds.slice(0, -1), '2026-12-15'),
    }),
  ]);
  await app.openTab('Scouts');
  await app.pressButton(/^Maya,/);
  const boardOfReview = app.getCheckbox(/^Tenderfoot 11,/);
  await app.scrollUntilVisible(boardOfReview);
  await boardOfReview.click();
  await app.pressButton('Save');
  await captureScreen(app, 'rank-earned-reduced-motion');
});

test('ranks without a date', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Add scout');
  await app.fillField('First name', 'Priya');
  await app.chooseDate('Birth date', '2009-08-20');
  await page.getByRole('radio', { name: 'Life' }).click();
  await app.chooseDate('Date earned', '2026-12-05');
  await app.pressButton('Save');
  await app.pressButton('Eagle, 7 left');
  await captureScreen(app, 'detail-undated-ranks');
  await app.pressButton('Add the date of Star');
  await app.chooseDate('Date earned', '2026-10-01');
  await captureScreen(app, 'backfill-add-date');
  await app.pressButton('Save');
  await app.pressButton(/^Path to Eagle/);
  await captureScreen(app, 'eagle-no-position');
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.getText('Check this date').scrollIntoViewIfNeeded();
  await captureScreen(app, 'form-starting-rank');
});
