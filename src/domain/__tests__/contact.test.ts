import {
  createEmailUrl,
  createPhoneUrl,
  findEmailAddress,
  findPhoneNumber,
} from '../contact';

test.each([
  ['020 7946 0018', 'tel:02079460018'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(+44) 20 7946 0018', 'tel:+442079460018'],
  ['(555) 010-0199 ext. 12', 'tel:5550100199,12'],
  ['0171/555 0100 (after 5)', 'tel:01715550100'],
  ['٠٢٠ ٧٩٤٦ ٠٠١٨', 'tel:02079460018'],
  ['"Jo" 📞 5550100?body=100%', 'tel:5550100'],
  ['\u202a+1 555 0100\u202c', 'tel:+15550100'],
])('dials %j as %s', (text, expected) => {
  expect(createPhoneUrl(text)).toBe(expected);
});

test.each([
  ['jo@example.com', 'mailto:jo@example.com'],
  ['Jo <jo@example.com>.', 'mailto:jo@example.com'],
  ["o'neil+100%@example.com", "mailto:o'neil%2B100%25@example.com"],
  ['jo@example.com?cc=x&body=y', 'mailto:jo@example.com%3Fcc%3Dx%26body%3Dy'],
  ['מור@example.com', 'mailto:%D7%9E%D7%95%D7%A8@example.com'],
  ['😀@example.com', 'mailto:%F0%9F%98%80@example.com'],
])('addresses %j as %s', (text, expected) => {
  expect(createEmailUrl(text)).toBe(expected);
});

test('finds both details in one contact', () => {
  const contact = 'jo123456@example.com, 020 7946 0018';
  expect([findPhoneNumber(contact), findEmailAddress(contact)]).toEqual([
    '020 7946 0018',
    'jo123456@example.com',
  ]);
});

test.each(['ask at no. 12', '020 7946 0018 / 020 7946 0019'])(
  'finds no single phone number in %j',
  text => {
    expect(findPhoneNumber(text)).toBeNull();
  },
);
