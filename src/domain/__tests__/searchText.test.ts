import { normalizeSearchText } from '../searchText';

test.each([
  ['CAFÉ', 'cafe'],
  ['Straße', 'strasse'],
  ['O’Neil', "o'neil"],
  ['  Mill   Street ', 'mill street'],
  ['ＡＢＣ', 'abc'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['\u200fשלום', 'שלום'],
  ['❤️', '❤'],
])('%j is found by typing %j', (stored, typed) => {
  expect(normalizeSearchText(stored)).toBe(normalizeSearchText(typed));
});
