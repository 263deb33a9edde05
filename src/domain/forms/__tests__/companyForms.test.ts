import { buildBusinessProfile } from '../../../../test/records';
import {
  BLANK_BUSINESS_PROFILE,
  parseBusinessProfileForm,
  parseTeamRoleForm,
  parseTimelineEntryForm,
  toBusinessProfileFormValues,
  toTimelineEntryFormValues,
} from '../companyForms';

const parseYear = year =>
  parseTimelineEntryForm({ year, title: 'First van', text: '' });

test.each(['2019', ' 2019 ', '２０１９', '٢٠١٩'])(
  'parses the year %j',
  year => {
    expect(parseYear(year)).toMatchObject({ value: { year: 2019 } });
  },
);

test.each(['', '19', '1799', '2101', '2019.5', '-2019', '2e3'])(
  'rejects the year %j',
  year => {
    expect(parseYear(year)).toEqual({
      ok: false,
      errors: { year: 'Enter a year from 1800 to 2100' },
    });
  },
);

test('a new timeline entry defaults to the current year', () => {
  expect(toTimelineEntryFormValues(undefined, '2027-01-12').year).toBe('2027');
});

test('a team role requires a name', () => {
  expect(parseTeamRoleForm({ role: ' ', duties: 'Grouts' })).toEqual({
    ok: false,
    errors: { role: 'Enter a role' },
  });
});

test('a sample profile yields blank fields', () => {
  expect(
    toBusinessProfileFormValues(buildBusinessProfile({ isSample: true })),
  ).toEqual(BLANK_BUSINESS_PROFILE);
});

test('a profile requires only a name', () => {
  expect(parseBusinessProfileForm(BLANK_BUSINESS_PROFILE)).toEqual({
    ok: false,
    errors: { name: 'Enter a business name' },
  });
});

test.each(['phone', 'email'])('a profile rejects an invalid %s', field => {
  expect(
    parseBusinessProfileForm({
      ...BLANK_BUSINESS_PROFILE,
      name: 'Ace',
      [field]: 'none',
    }),
  ).toEqual({
    ok: false,
    errors: { [field]: expect.any(String) },
  });
});
