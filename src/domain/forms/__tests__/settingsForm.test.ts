import { parseSettingsForm, toSettingsFormValues } from '../settingsForm';

const settings = {
  currencyCode: 'EUR',
  defaultTaxPct: 8.875,
  defaultWastePct: 12.5,
};
const values = toSettingsFormValues(settings);

test('unchanged values parse back to the same settings', () => {
  expect(parseSettingsForm(values)).toEqual({ ok: true, value: settings });
});

test('a blank tax rate is 0', () => {
  expect(parseSettingsForm({ ...values, defaultTaxPct: '' })).toMatchObject({
    value: { defaultTaxPct: 0 },
  });
});

test.each([
  ['defaultTaxPct', '100.1', 'Enter a tax rate from 0 to 100%'],
  ['defaultWastePct', '51', 'Enter a waste allowance from 0 to 50%'],
])('rejects %s of %s', (field, text, message) => {
  expect(parseSettingsForm({ ...values, [field]: text })).toEqual({
    ok: false,
    errors: { [field]: message },
  });
});
