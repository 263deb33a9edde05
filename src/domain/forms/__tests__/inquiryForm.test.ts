import { buildProject } from '../../../../test/records';
import { parseInquiryForm } from '../inquiryForm';

const parseInquiry = values =>
  parseInquiryForm({
    name: 'Maya',
    contact: '',
    message: '',
    project: null,
    ...values,
  });

test.each([{ contact: 'ask at the bakery' }, { message: 'Kitchen floor' }])(
  'accepts a name with %j',
  values => {
    expect(parseInquiry(values)).toMatchObject({ ok: true, value: values });
  },
);

test('reports a missing name and a missing contact or message together', () => {
  expect(parseInquiry({ name: '', contact: ' ', message: '\n' })).toEqual({
    ok: false,
    errors: { name: 'Enter a name', contact: 'Enter a contact or a message' },
  });
});

test('yields the id of the linked project', () => {
  const project = buildProject();
  expect(parseInquiry({ message: 'Hall', project })).toEqual({
    ok: true,
    value: {
      name: 'Maya',
      contact: '',
      message: 'Hall',
      projectId: project.id,
    },
  });
});
