import { screen } from '@testing-library/react-native';
import { createPhone, openScreen } from '../../../../test/renderApp';
import { TODAY } from '../../../../test/testDependencies';

async function createPhoneWithSamples() {
  const phone = await createPhone();
  await phone.repository.loadSamples({ today: TODAY, currencyCode: 'EUR' });
  return phone;
}

test.each(['areas', 'materials', 'tasks', 'orders'])(
  "on a sample project's %s tab, only the header has the badge",
  async tab => {
    const phone = await createPhoneWithSamples();
    const { rows } = await phone.repository.projects.list({
      search: 'Bath and kitchen',
    });
    await openScreen(phone, 'ProjectDetail', { projectId: rows[0].id, tab });
    expect(screen.getAllByText('Sample')).toHaveLength(1);
  },
);

test.each([
  ['DueTaskList', /^Prime the screed.*Sample$/],
  ['OpenOrderList', /^Status of Floor grout.*Sample$/],
])('a sample row of %s has the badge', async (screenName, name) => {
  await openScreen(await createPhoneWithSamples(), screenName);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
