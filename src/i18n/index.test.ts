import { t } from '.';
import { en } from './en';

function listEntries(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(
    ([key, value]: [string, string | object]): [string, string][] =>
      typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

test('every text with a plural noun after its count has a singular form', () => {
  const textByKey = new Map(listEntries(en));

  const keysWithoutSingular = [...textByKey]
    .filter(([, text]) => /\{\{count[^}]*\}\} (?!outdoors)[\w-]+s\b/.test(text))
    .map(([key]) => key.replace(/_other$/, ''))
    .filter((key) => !textByKey.has(`${key}_one`));

  expect(keysWithoutSingular).toEqual([]);
});

test('a repeated text follows its count', () => {
  const texts = [1, 2, 1].map((count) => t('common.scoutCount', { count }));

  expect(texts).toEqual(['1 scout', '2 scouts', '1 scout']);
});

test('a repeated text follows its other variables', () => {
  const texts = ['Maya', 'Ben'].map((name) => t('duplicates.done', { name }));

  expect(texts).toEqual(['Maya combined', 'Ben combined']);
});
