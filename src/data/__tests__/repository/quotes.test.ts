import { buildQuote, buildQuoteLine } from '../../../../test/records';
import type { Quote, QuoteStatus } from '../../../domain/types';
import { openTestRepository } from '../openTestRepository';

async function openWithQuote(
  status: QuoteStatus,
  overrides: Partial<Quote> = {},
) {
  const repository = await openTestRepository();
  const quote = buildQuote({ ...overrides, status });
  await repository.quotes.save({
    ...quote,
    status: status === 'draft' ? 'draft' : 'sent',
  });
  await repository.quotes.setStatus(quote.id, status);
  return { repository, quote };
}

test('reads back a quote with 200 lines in order', async () => {
  const lines = Array.from({ length: 200 }, (_, index) =>
    buildQuoteLine({ quantity: 9.03, unitPriceMinor: index - 1 }),
  );
  const { repository, quote } = await openWithQuote('draft', {
    lines,
    taxPct: 8.875,
  });
  expect(await repository.quotes.get(quote.id)).toEqual(quote);
});

test('replaces the lines and the total on update', async () => {
  const { repository, quote } = await openWithQuote('draft', {
    lines: [buildQuoteLine()],
  });
  await repository.quotes.save({ ...quote, lines: [] });
  expect(await repository.quotes.get(quote.id)).toMatchObject({ lines: [] });
  expect((await repository.quotes.list()).rows).toMatchObject([
    { totalMinor: 55_000 },
  ]);
});

test('filters by pending status and search text', async () => {
  const { repository } = await openWithQuote('accepted');
  await repository.quotes.save(buildQuote());
  await repository.quotes.save(buildQuote({ clientName: 'Mill Bakery' }));
  expect(
    (
      await repository.quotes.list({
        status: 'pending',
        search: 'q-2027 harbour',
      })
    ).rows,
  ).toMatchObject([{ number: 'Q-2027-002' }]);
});

describe('numbering', () => {
  test('does not reuse the number of a deleted quote', async () => {
    const { repository, quote } = await openWithQuote('draft');
    await repository.quotes.remove(quote.id);
    expect(await repository.quotes.save(buildQuote())).toBe('Q-2027-002');
  });

  test('counts each issue year separately', async () => {
    const { repository } = await openWithQuote('draft');
    expect(
      await repository.quotes.save(buildQuote({ issueDate: '2026-12-31' })),
    ).toBe('Q-2026-001');
  });

  test('keeps the number when the issue year changes', async () => {
    const { repository, quote } = await openWithQuote('draft');
    expect(
      await repository.quotes.save({ ...quote, issueDate: '2026-12-31' }),
    ).toBe('Q-2027-001');
  });

  test('allocates once for concurrent saves of one quote', async () => {
    const repository = await openTestRepository();
    const quote = buildQuote();
    expect(
      await Promise.all(
        [quote, quote, buildQuote()].map(repository.quotes.save),
      ),
    ).toEqual(['Q-2027-001', 'Q-2027-001', 'Q-2027-002']);
  });

  test('consumes no number when the save fails', async () => {
    const repository = await openTestRepository();
    await expect(
      repository.quotes.save(buildQuote({ areaM2: 1e9, laborRateMinor: 1e9 })),
    ).rejects.toThrow(RangeError);
    expect(await repository.quotes.save(buildQuote())).toBe('Q-2027-001');
  });

  test('follows 999 with 1000', async () => {
    const repository = await openTestRepository();
    await repository.connection.execute(
      'INSERT INTO quoteCounters VALUES (2027, 999)',
    );
    expect(await repository.quotes.save(buildQuote())).toBe('Q-2027-1000');
  });

  test('restarts after deleteAll', async () => {
    const { repository } = await openWithQuote('draft');
    await repository.deleteAll();
    expect(await repository.quotes.save(buildQuote())).toBe('Q-2027-001');
  });
});

describe('status', () => {
  test.each([
    ['draft', 'accepted'],
    ['sent', 'draft'],
    ['accepted', 'declined'],
    ['declined', 'sent'],
    ['expired', 'draft'],
  ] as const)('rejects a move from %s to %s', async (from, to) => {
    const { repository, quote } = await openWithQuote(from);
    const expected = { reason: 'illegal_status_move' };
    await expect(
      repository.quotes.setStatus(quote.id, to),
    ).rejects.toMatchObject(expected);
    await expect(
      repository.quotes.save({ ...quote, status: to }),
    ).rejects.toMatchObject(expected);
  });

  test('rejects a new quote that is already accepted', async () => {
    const repository = await openTestRepository();
    await expect(
      repository.quotes.save(buildQuote({ status: 'accepted' })),
    ).rejects.toMatchObject({ reason: 'illegal_status_move' });
  });

  test.each<Partial<Quote>>([
    { areaM2: 11 },
    { taxPct: 0 },
    { depositPct: 5 },
    { currencyCode: 'JPY' },
    { lines: [buildQuoteLine()] },
    { status: 'draft', discountPct: 5 },
  ])('locks an accepted quote against %j', async change => {
    const { repository, quote } = await openWithQuote('accepted');
    await expect(
      repository.quotes.save({ ...quote, ...change }),
    ).rejects.toMatchObject({ reason: 'accepted_quote_locked' });
  });

  test('allows a text edit of an accepted quote', async () => {
    const { repository, quote } = await openWithQuote('accepted');
    await repository.quotes.save({ ...quote, clientName: 'Mill Bakery' });
    expect(await repository.quotes.get(quote.id)).toMatchObject({
      clientName: 'Mill Bakery',
    });
  });

  test('unlocks a quote that is reverted to draft', async () => {
    const { repository, quote } = await openWithQuote('accepted');
    await repository.quotes.setStatus(quote.id, 'draft');
    await repository.quotes.save({ ...quote, status: 'draft', areaM2: 11 });
    expect(await repository.quotes.get(quote.id)).toMatchObject({ areaM2: 11 });
  });

  test.each([
    ['sent', '2027-01-11', 'expired'],
    ['sent', '2027-01-12', 'sent'],
    ['draft', '2027-01-11', 'draft'],
    ['accepted', '2027-01-11', 'accepted'],
  ] as const)(
    'a %s quote valid until %s is %s on 2027-01-12',
    async (status, validUntil, expected) => {
      const { repository } = await openWithQuote(status, { validUntil });
      await repository.quotes.expireSentQuotes('2027-01-12');
      expect(await repository.quotes.countByStatus()).toMatchObject({
        [expected]: 1,
      });
    },
  );
});
