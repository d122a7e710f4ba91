import { formatPatrol } from './scouts';

test.each(['Heron', 'Heron Patrol'])('"%s" is shown as "Heron patrol"', (patrol) => {
  expect(formatPatrol(patrol)).toBe('Heron patrol');
});
