import { getRankRequirements } from '@/catalogue';
import { ALL_STEPS, createPhone, SCOUT_ID } from '@test/AwardsPhone';
import { STEP_NAMES, type StepName } from './awardSteps';

test.each<[StepName[], StepName[]]>([
  [[], ALL_STEPS],
  [['report'], ['purchase', 'presentation']],
  [['purchase'], ['report', 'presentation']],
  [['presentation'], ['report']],
  [['report', 'presentation'], []],
])('after the steps %j, an award needs %j', (completedSteps, expectedSteps) => {
  const phone = createPhone();

  phone.completeSteps('chess', completedSteps);

  expect(phone.listPendingSteps('chess')).toEqual(expectedSteps);
});

test.each(STEP_NAMES)('the %s step can be reversed', (stepName) => {
  const phone = createPhone();
  phone.completeSteps('chess', [stepName]);

  phone.reverseStep('chess', stepName);

  expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
});

describe('an award that completed every step', () => {
  const scoutRequirements = getRankRequirements('scout');

  test('needs them again when the badge is reset and earned again, even with the same date', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);

    phone.resetBadge(SCOUT_ID, 'chess');
    phone.completeBadge(SCOUT_ID, 'chess', '2026-12-01');

    expect(phone.listPendingSteps('chess')).toEqual(ALL_STEPS);
  });

  test('keeps them when the reset is undone', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);
    phone.resetBadge(SCOUT_ID, 'chess');

    phone.undoEntry();

    expect(phone.listPendingSteps('chess')).toEqual([]);
  });

  test.each([
    ['last', -1, ALL_STEPS],
    ['first', 0, ['report']],
  ])(
    'after the %s requirement of a rank (index %i) is signed again, needs %j',
    (_name, index, expectedSteps) => {
      const phone = createPhone({ ranks: { scout: '2026-03-01' } });
      phone.completeSteps('scout', ALL_STEPS, '2026-04-01');
      const item = { type: 'requirement', id: String(scoutRequirements.at(index)?.id) } as const;

      phone.resetItem(SCOUT_ID, item);
      phone.completeItem(SCOUT_ID, item);

      expect(phone.listPendingSteps('scout')).toEqual(expectedSteps);
    },
  );

  test('needs another report after its date is corrected', () => {
    const phone = createPhone();
    phone.completeSteps('chess', ALL_STEPS);

    phone.completeBadge(SCOUT_ID, 'chess', '2026-12-02');
    expect(phone.listPendingSteps('chess')).toEqual(['report']);

    phone.completeSteps('chess', ['report']);
    expect(phone.listPendingSteps('chess')).toEqual([]);
  });
});
