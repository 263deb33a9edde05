import { screen } from '@testing-library/react-native';
import { buildInquiry, buildService } from '../../../../test/records';
import { createPhone, launchApp } from '../../../../test/renderApp';
import { pressButton, selectTab } from '../../../../test/userActions';

test('the menu shows the service count, new inquiries and currency', async () => {
  const phone = await createPhone();
  await phone.repository.services.save(buildService());
  for (const status of ['new', 'new', 'handled']) {
    await phone.repository.inquiries.save(buildInquiry({ status }));
  }
  await launchApp(phone);
  await selectTab('More');
  for (const name of [
    'Services, 1',
    'Inquiries, 2 new',
    'Settings, EUR · metric',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the menu works when its counts fail to load', async () => {
  const phone = await createPhone();
  await phone.repository.services.save(buildService({ name: 'Regrouting' }));
  await launchApp(phone);
  phone.connection.failNextRead();
  await selectTab('More');
  await pressButton('Services');
  expect(screen.getByText('Regrouting')).toBeOnTheScreen();
});
