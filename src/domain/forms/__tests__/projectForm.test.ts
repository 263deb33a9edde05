import { buildInquiry } from '../../../../test/records';
import {
  parseProjectForm,
  toInquiryProjectFormValues,
  toProjectFormValues,
} from '../projectForm';

describe('parseProjectForm', () => {
  const values = toProjectFormValues({
    clientName: 'Maya',
    startDate: '2020-02-15',
  });

  test('requires only the client name', () => {
    expect(parseProjectForm(toProjectFormValues()).errors).toEqual({
      clientName: 'Enter a client name',
    });
  });

  test('rejects a target date before the start date', () => {
    expect(
      parseProjectForm({ ...values, targetDate: '2020-02-14' }).errors,
    ).toEqual({
      targetDate: 'Choose a target date on or after the start date',
    });
  });

  test('accepts a target date on the start date', () => {
    expect(parseProjectForm({ ...values, targetDate: '2020-02-15' }).ok).toBe(
      true,
    );
  });
});

describe('toInquiryProjectFormValues', () => {
  test.each([
    ['maya@example.com', '', 'maya@example.com', 'Backsplash'],
    [
      '+1 202 555 0142, maya@example.com',
      '+1 202 555 0142',
      'maya@example.com',
      'Backsplash',
    ],
    [
      '0123 456789 after 6',
      '0123 456789',
      '',
      'Backsplash\n\nContact: 0123 456789 after 6',
    ],
    ['Ask at the café', '', '', 'Backsplash\n\nContact: Ask at the café'],
  ])(
    'loses nothing of the contact "%s"',
    (contact, clientPhone, clientEmail, notes) => {
      expect(
        toInquiryProjectFormValues(
          buildInquiry({ contact, message: 'Backsplash' }),
        ),
      ).toMatchObject({
        clientPhone,
        clientEmail,
        notes,
      });
    },
  );
});
