import {
  ALL_STEPS,
  copyPhone,
  createPhone,
  importAwardedLife,
  SCOUT_ID,
  type AwardsPhone,
} from '../AwardsPhone';

/** Merges in both directions, and returns the pending steps of `awardId` on each phone. */
function exchangeRecords(first: AwardsPhone, second: AwardsPhone, awardId: string) {
  first.mergeFrom(second);
  second.mergeFrom(first);
  return [first.listPendingSteps(awardId), second.listPendingSteps(awardId)];
}

describe('on two phones', () => {
  test('a step reversed on one is pending on both', () => {
    const first = createPhone();
    first.completeSteps('chess', ALL_STEPS);
    const second = copyPhone(first);

    second.reverseStep('chess', 'presentation');

    expect(exchangeRecords(second, first, 'chess')).toEqual([['presentation'], ['presentation']]);
  });

  test('a reversed step of an implied rank is pending on both', async () => {
    const first = await importAwardedLife();
    const second = copyPhone(first);

    second.reverseStep('star', 'report');

    expect(exchangeRecords(second, first, 'star')).toEqual([['report'], ['report']]);
  });

  test('a badge earned again on one is pending on both, though only the other presented it', () => {
    const first = createPhone();
    const second = copyPhone(first);
    first.completeSteps('chess', ALL_STEPS, '2026-12-08');

    second.resetBadge(SCOUT_ID, 'chess');
    second.completeBadge(SCOUT_ID, 'chess');

    expect(exchangeRecords(first, second, 'chess')).toEqual([ALL_STEPS, ALL_STEPS]);
  });

  test('a date corrected on one needs a new report on both', () => {
    const first = createPhone();
    const second = copyPhone(first);
    first.completeSteps('chess', ALL_STEPS);

    second.completeBadge(SCOUT_ID, 'chess', '2026-11-01');

    expect(exchangeRecords(first, second, 'chess')).toEqual([['report'], ['report']]);
  });

  test('reporting one award on different days is no conflict', () => {
    const first = createPhone();
    const second = copyPhone(first);

    first.completeSteps('chess', ['report'], '2027-01-02');
    second.completeSteps('chess', ['report']);

    expect(first.compareSnapshot(second.exportSnapshot()).listedDifferences).toEqual([]);
  });
});
