import { t } from '.';

test('a repeated text follows its count', () => {
  const texts = [1, 2, 1].map((count) => t('common.scoutCount', { count }));

  expect(texts).toEqual(['1 scout', '2 scouts', '1 scout']);
});

test('a repeated text follows its other variables', () => {
  const texts = ['Maya', 'Ben'].map((name) => t('duplicates.done', { name }));

  expect(texts).toEqual(['Maya combined', 'Ben combined']);
});
