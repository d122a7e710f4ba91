import { openExpoConnection } from './expoConnection';

const mockExecute = jest.fn(() => Promise.resolve({ getAllAsync: () => Promise.resolve([[1]]) }));
const mockFinalize = jest.fn<Promise<void>, [sql: string]>();
const mockPrepare = jest.fn((sql: string) =>
  Promise.resolve({
    executeForRawResultAsync: mockExecute,
    finalizeAsync: () => mockFinalize(sql),
  }),
);

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => Promise.resolve({ execAsync: jest.fn(), prepareAsync: mockPrepare }),
}));

test('a repeated statement is prepared once', async () => {
  const { execute } = await openExpoConnection('test.db');

  await execute('SELECT ?', [1]);
  await execute('SELECT ?', [2]);

  expect(mockPrepare).toHaveBeenCalledTimes(1);
  expect(mockExecute).toHaveBeenLastCalledWith([2]);
});

test('overlapping calls do not share a statement', async () => {
  const { execute } = await openExpoConnection('test.db');
  await execute('SELECT 1', []);

  await Promise.all([execute('SELECT 1', []), execute('SELECT 1', [])]);

  expect(mockPrepare).toHaveBeenCalledTimes(2);
  expect(mockFinalize).toHaveBeenCalledTimes(1);
});

test('a statement that fails is finalized', async () => {
  const { execute } = await openExpoConnection('test.db');
  mockExecute.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(execute('COMMIT', [])).rejects.toThrow('disk I/O error');

  expect(mockFinalize).toHaveBeenCalledWith('COMMIT');
});

test('the least recently used statement is finalized first', async () => {
  const { execute } = await openExpoConnection('test.db');

  for (let index = 0; index < 100; index += 1) {
    await execute('BEGIN', []);
    await execute(`SELECT ${index}`, []);
  }

  expect(mockFinalize).toHaveBeenNthCalledWith(1, 'SELECT 0');
  expect(mockFinalize).not.toHaveBeenCalledWith('BEGIN');
});
