import { expect, test } from 'vitest';
import { MemoryBudget } from './MemoryBudget.js';

/** Returns whether a transfer that never ends is admitted. */
function startTransfer(budget: MemoryBudget, address: string, byteCount: number): boolean {
  let isAdmitted = false;
  budget
    .runTransfer(address, (reserveBytes) => {
      reserveBytes(byteCount);
      isAdmitted = true;
      return new Promise(() => undefined);
    })
    .catch(() => undefined);
  return isAdmitted;
}

test('admits a small transfer when a large one no longer fits', () => {
  const budget = new MemoryBudget(100);
  startTransfer(budget, '192.0.2.1', 40);

  expect(startTransfer(budget, '192.0.2.2', 40)).toBe(false);
  expect(startTransfer(budget, '192.0.2.2', 30)).toBe(true);
});

test('keeps a quarter of the budget from any one address', () => {
  const budget = new MemoryBudget(100);

  const admissions = Array.from({ length: 100 }, () => startTransfer(budget, '192.0.2.1', 1));

  expect(admissions.filter(Boolean)).toHaveLength(74);
  expect(startTransfer(budget, '192.0.2.2', 10)).toBe(true);
});
