import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildInquiry, buildProject } from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressButton,
  selectOption,
  settleApp,
} from '../../../../test/userActions';
import { DEFAULT_PAGE_SIZE } from '../../../data/paging';

async function openInquiries(...inquiries) {
  const phone = await createPhone();
  for (const inquiry of inquiries) {
    await phone.repository.inquiries.save(inquiry);
  }
  await openScreen(phone, 'InquiryList');
  return phone;
}

async function openInquiry(overrides = {}) {
  const inquiry = buildInquiry(overrides);
  const phone = await openInquiries(inquiry);
  await pressButton(/^Maya/);
  return { phone, inquiry };
}

async function saveNewInquiry(
  fields = { Name: 'Ines', Message: 'Hall floor' },
) {
  const phone = await openInquiries();
  await pressButton('New inquiry');
  await fillFields(fields);
  await pressButton('Save');
  return phone;
}

describe('the inquiry form', () => {
  test('confirms that the inquiry is stored and nothing was sent', async () => {
    await saveNewInquiry();
    expect(
      screen.getByText('Inquiry stored on this device. Nothing was sent.'),
    ).toBeOnTheScreen();
  });

  test('lists a saved inquiry as new', async () => {
    await saveNewInquiry();
    await pressButton('Back');
    expect(
      screen.getByRole('button', { name: 'Ines, Today · Hall floor, New' }),
    ).toBeOnTheScreen();
  });

  test('requires a contact or a message', async () => {
    await saveNewInquiry({ Name: 'Ines' });
    expect(screen.getByText('Enter a contact or a message')).toBeOnTheScreen();
  });

  test('typing a message clears the contact error', async () => {
    await saveNewInquiry({ Name: 'Ines' });
    await fillFields({ Message: 'H' });
    expect(screen.queryByText('Enter a contact or a message')).toBeNull();
  });

  test('links a project', async () => {
    const phone = await createPhone();
    await phone.repository.projects.save(buildProject({ title: 'Terrace' }));
    await openScreen(phone, 'InquiryForm');
    await fillFields({ Name: 'Ines', Message: 'Add the steps' });
    await pressButton(/^Project, /);
    await selectOption(/^Terrace/);
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^Terrace/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create project' })).toBeNull();
  });

  test('an edit keeps the status', async () => {
    const { phone, inquiry } = await openInquiry({ status: 'handled' });
    await pressButton('Edit');
    await fillFields({ Message: 'Now the hall too' });
    await pressButton('Save');
    expect(await phone.repository.inquiries.get(inquiry.id)).toMatchObject({
      message: 'Now the hall too',
      status: 'handled',
    });
  });
});

describe('the inquiry list', () => {
  const openTwoInquiries = () =>
    openInquiries(
      buildInquiry(),
      buildInquiry({ name: 'Tomás', message: 'Porch', status: 'handled' }),
    );

  test('filters by status', async () => {
    await openTwoInquiries();
    await selectOption('Handled 1');
    expect(screen.getByText('Tomás')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Lindqvist')).toBeNull();
  });

  test('searches without regard to accents', async () => {
    await openTwoInquiries();
    await fillFields({ 'Search inquiries': 'tomas' });
    expect(screen.getByText('Tomás')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Lindqvist')).toBeNull();
  });

  test('Clear resets both the search and the filter', async () => {
    await openTwoInquiries();
    await selectOption('Handled 1');
    await fillFields({ 'Search inquiries': 'terrace' });
    await pressButton('Clear');
    expect(screen.getByText('Maya Lindqvist')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    await openInquiries(
      ...Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => buildInquiry()),
    );
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(DEFAULT_PAGE_SIZE);
    fireEvent(getList(), 'endReached');
    await settleApp();
    expect(getList().props.data).toHaveLength(DEFAULT_PAGE_SIZE + 1);
  });
});

describe('the inquiry detail', () => {
  test.each([
    ['new', 'Mark handled', 'Handled'],
    ['handled', 'Mark new', 'New'],
  ])(
    'changes the status from %s',
    async (status, buttonName, expectedBadge) => {
      await openInquiry({ status });
      await pressButton(buttonName);
      expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    },
  );

  test('reports a failed status change', async () => {
    const { phone } = await openInquiry();
    phone.connection.failNextWrite();
    await pressButton('Mark handled');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  test.each([
    [/^Call/, 'tel:+12025550186'],
    [/^Email/, 'mailto:maya@example.com'],
  ])('%s opens %s from a mixed contact', async (buttonName, expectedUrl) => {
    const { phone } = await openInquiry({
      contact: 'maya@example.com or +1 202 555 0186 after 5',
    });
    await pressButton(buttonName);
    expect(phone.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('opens the project form with the name filled in', async () => {
    await openInquiry();
    await pressButton('Create project');
    expect(screen.getByDisplayValue('Maya Lindqvist')).toBeOnTheScreen();
  });

  test('deletes the inquiry after confirmation', async () => {
    await openInquiry();
    await pressButton('Delete inquiry');
    await pressButton('Delete');
    expect(screen.getByText('No inquiries yet')).toBeOnTheScreen();
  });
});
