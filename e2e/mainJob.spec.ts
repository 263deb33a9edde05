import { expect, test } from './fixtures';

test('a measured, estimated and quoted room survives a reload', async ({
  page,
  user,
}) => {
  await user.pressButton('Start empty');
  await user.pressButton('New project');
  await user.fillFields({ 'Client name': 'Kitchen' });
  await user.pressButton('Save');
  await user.pressButton('Add area');
  await user.fillFields({ Length: '4', Width: '3' });
  await user.pressButton('Save');
  await user.pressButton('Move');

  await user.pressButton('Estimate');
  await user.fillFields({
    'Tile length': '600',
    'Tile width': '300',
    'Box coverage': '1,44',
    'Box price': '36',
    'Grout bag price': '12',
    'Labor rate': '35',
  });
  await user.pressButton('Calculate');
  await expect(page.getByLabel('74 tiles')).toBeVisible();
  await expect(page.getByLabel('10 boxes', { exact: true })).toBeVisible();
  await user.pressButton('Save');
  await user.pressButton('Save');
  await user.pressButton('Create quote');
  await user.pressButton('Save');
  await user.expectText('Q-2027-001');

  await page.reload();
  await user.selectTab('Projects');
  await expect(
    page.getByRole('button', { name: /^Kitchen, .*12\.00 m²/ }),
  ).toBeVisible();
  await user.selectTab('Quotes');
  await expect(
    page.getByRole('button', { name: /^Kitchen, Q-2027-001.*€792\.00/ }),
  ).toBeVisible();
});
