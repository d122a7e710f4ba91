import { planBadgeStart } from '@/domain/advancement/badgeStarts';
import { addPositionTerms } from '@test/activityBuilders';
import { applyPlan, buildScout, NOW } from '@test/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openTroop } from '../support/openTroop';

const FORM_CORRECTIONS = [
  { name: 'birth-date', issue: /^The birth date makes/, target: 'The birth date' },
  { name: 'join-date', issue: /before the join date/, target: 'The join date' },
  { name: 'badge-start', issue: /before it was started/, target: 'The start date of Chess' },
  { name: 'term', issue: /positions don’t add up/, target: /^The term as Scribe/ },
  { name: 'missing-position', issue: /positions don’t add up/, target: 'A position is missing' },
  { name: 'missing-badge', issue: /badge count isn’t met/, target: /^A badge is missing/ },
];

/** Has each issue of `FORM_CORRECTIONS`. */
function buildScoutWithIssues() {
  const records = buildScout({
    birthDate: '2003-04-12',
    joinDate: '2024-09-03',
    ranks: { scout: '2024-06-04', first_class: '2025-09-02', star: '2026-06-02' },
    badges: { chess: '2026-02-10' },
  });
  const badgeStartPlan = planBadgeStart(records, 'chess', { startedOn: '2026-03-03' }, NOW);
  return addPositionTerms(applyPlan(records, badgeStartPlan), [
    { positionId: 'scribe', startedOn: '2025-09-02', endedOn: '2025-11-04' },
  ]);
}

test('record check', async ({ app }) => {
  await app.open({ sample: '40' });
  await app.openTab('Reports');
  await app.pressButton(/^Record check/);
  await captureScreen(app, 'record-check');
  await app
    .getButton(/ is dated /)
    .first()
    .click();
  await captureScreen(app, 'record-check-corrections');
  await app
    .getButton(/^The date of /)
    .first()
    .click();
  await captureScreen(app, 'record-check-sheet');
});

for (const { name, issue, target } of FORM_CORRECTIONS) {
  test(`record check correction: ${name}`, async ({ app }) => {
    await openTroop(app, [buildScoutWithIssues()]);
    await app.openTab('Reports');
    await app.pressButton(/^Record check/);
    await app.pressButton(issue);
    await app.pressButton(target);
    await expect(app.getHeading('What needs correcting?')).toBeHidden();
    await captureScreen(app, `record-check-${name}`);
  });
}
