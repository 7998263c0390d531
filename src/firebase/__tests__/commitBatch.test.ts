import { commitBatch } from '../firestore';

const mockCommit = jest.fn();

jest.mock('firebase/firestore', () => ({
  initializeFirestore: jest.fn(),
  doc: jest.fn(),
  writeBatch: () => ({ set: jest.fn(), commit: mockCommit }),
}));

const buildWrites = () => [{ type: 'set', path: 'runs/run', data: { distanceM: 5000 } }];

beforeEach(() => mockCommit.mockReset());

test('a retry awaits the batch that is still being sent instead of sending a copy', async () => {
  let acknowledgeCommit;
  mockCommit.mockReturnValueOnce(new Promise((resolve) => (acknowledgeCommit = resolve)));
  const writes = buildWrites();
  void commitBatch({}, writes);
  const retry = commitBatch({}, writes);
  acknowledgeCommit();
  await retry;
  expect(mockCommit).toHaveBeenCalledTimes(1);
});

test('a rejected batch is sent again, and so is a new batch with equal content', async () => {
  mockCommit.mockRejectedValueOnce(new Error('commit failed')).mockResolvedValue();
  const writes = buildWrites();
  await expect(commitBatch({}, writes)).rejects.toThrow('commit failed');
  await commitBatch({}, writes);
  await commitBatch({}, buildWrites());
  expect(mockCommit).toHaveBeenCalledTimes(3);
});
