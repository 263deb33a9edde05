import * as records from '../../../../test/records';
import { LIMITS } from '../../../domain/limits';
import { openTestRepository } from '../openTestRepository';

const TEXTS = {
  quotes: 'O\'Brien\'s "best" `tile` «ok» “yes”',
  'SQL syntax': "'); DROP TABLE projects; -- ? :name",
  wildcards: '100% a_b \\ * [x]',
  emoji: '🛁 👷🏽‍♀️ 🇮🇪 ❤️',
  Arabic: 'مطبخ السيدة ليلى ١٢٣',
  'Hebrew with direction marks': '\u200fאמבטיה \u202a(2nd)\u202c',
  'line breaks': 'first\nsecond\r\n\tthird\u2028fourth',
  'only digits': '00120',
  'an exponent': '1e5',
  'the word null': 'null',
  'emoji at the name limit': '🛁'.repeat(LIMITS.nameLength),
  'emoji at the long text limit': `${'🛁'.repeat(LIMITS.longTextLength - 1)}🚿`,
};

/** For each list that has a search, a record with `text` in its text fields. */
const SEARCHABLE_BUILDERS = {
  projects: text =>
    records.buildProject({ title: text, clientPhone: text, notes: text }),
  quotes: text =>
    records.buildQuote({
      clientName: text,
      taxLabel: text,
      lines: [records.buildQuoteLine({ description: text, unit: text })],
    }),
  inquiries: text => records.buildInquiry({ contact: text, message: text }),
  calculations: text =>
    records.buildCalculation({
      label: text,
      inputs: records.buildEstimateInput({ tileName: text }),
    }),
};

describe.each(Object.entries(TEXTS))('text with %s', (_, text) => {
  let repository;

  beforeEach(async () => {
    repository = await openTestRepository();
  });

  test('reads back unchanged', async () => {
    for (const [entity, buildRecord] of Object.entries(SEARCHABLE_BUILDERS)) {
      const record = buildRecord(text);
      await repository[entity].save(record);
      expect(await repository[entity].get(record.id)).toEqual(record);
    }
  });

  test('finds only its own record', async () => {
    for (const [entity, buildRecord] of Object.entries(SEARCHABLE_BUILDERS)) {
      const record = buildRecord(text);
      await repository[entity].save(record);
      await repository[entity].save(buildRecord('Other'));
      const { rows } = await repository[entity].list({ search: text });
      expect(rows.map(row => row.id)).toEqual([record.id]);
    }
  });

  test('matches as a supplier', async () => {
    const project = records.buildProject();
    const order = records.buildOrder({ projectId: project.id, supplier: text });
    await repository.projects.save(project);
    await repository.orders.save(order);
    expect(await repository.orders.listOpenBySupplier(text)).toMatchObject([
      order,
    ]);
  });
});

test('finds the last word of a message at the length limit', async () => {
  const repository = await openTestRepository();
  const message = 'terrazzo'.padStart(LIMITS.longTextLength, 'tile ');
  await repository.inquiries.save(records.buildInquiry({ message }));
  expect(
    (await repository.inquiries.list({ search: 'terrazzo' })).rows,
  ).toMatchObject([{ message }]);
});
