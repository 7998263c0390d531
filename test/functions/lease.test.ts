import { runWithLease } from '@functions/lease';
import { createIsolatedContext } from '@test/support/serverContext';

const leases = createIsolatedContext().firestore.collection('leases');
const DURATION_MS = 600_000;

test('a lease refuses a second holder until it has expired', async () => {
  const leaseRef = leases.doc();
  const secondOperation = jest.fn(async () => {});
  await runWithLease(leaseRef, DURATION_MS, async () => {
    expect(await runWithLease(leaseRef, DURATION_MS, secondOperation)).toBe(false);
    expect(await runWithLease(leaseRef, 0, secondOperation)).toBe(true);
  });
  expect(secondOperation).toHaveBeenCalledTimes(1);
});

test('an operation that fails releases its lease', async () => {
  const leaseRef = leases.doc();
  await expect(
    runWithLease(leaseRef, DURATION_MS, () => Promise.reject(new Error('ABORTED'))),
  ).rejects.toThrow('ABORTED');
  expect(await runWithLease(leaseRef, DURATION_MS, async () => {})).toBe(true);
});
