import { fireEvent, screen } from '@testing-library/react-native';
import { buildService } from '../../../../test/records';
import { createPhone, openScreen } from '../../../../test/renderApp';
import {
  fillFields,
  pressBackButton,
  pressButton,
  settleApp,
  toggleCheckbox,
} from '../../../../test/userActions';

async function openServices(...services) {
  const phone = await createPhone();
  for (const service of services) {
    await phone.repository.services.save(service);
  }
  await openScreen(phone, 'ServiceList');
  return phone;
}

async function fillNewService(fields = { Name: 'Floor tiling' }) {
  const phone = await openServices();
  await pressButton('New service');
  await fillFields(fields);
  return phone;
}

describe('the service form', () => {
  test('adds a service to the list', async () => {
    await fillNewService({ Name: 'Floor tiling', 'Labor rate': '35,5' });
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: 'Floor tiling, Labor €35.50/m²' }),
    ).toBeOnTheScreen();
  });

  test("starts a quote with the service's rates", async () => {
    await openServices(buildService());
    await pressButton(/^Floor tiling/);
    await pressButton('Create quote');
    expect(screen.getByLabelText('Labor rate')).toHaveDisplayValue('30.00');
    expect(
      screen.getByRole('heading', { name: 'New quote' }),
    ).toBeOnTheScreen();
  });

  test('offers no quote while it has unsaved edits', async () => {
    await openServices(buildService());
    await pressButton(/^Floor tiling/);
    await fillFields({ 'Labor rate': '40' });
    expect(screen.queryByRole('button', { name: 'Create quote' })).toBeNull();
  });

  test('deactivates a service', async () => {
    await openServices(buildService({ name: 'Regrouting' }));
    await pressButton(/^Regrouting/);
    await toggleCheckbox(/^Active/);
    await pressButton('Save');
    expect(screen.getByText('Inactive')).toBeOnTheScreen();
  });

  test('keeps the currency of an existing service', async () => {
    await openServices(
      buildService({
        name: 'Regrouting',
        currencyCode: 'JPY',
        laborRateMinor: 8,
      }),
    );
    await pressButton(/^Regrouting/);
    await pressButton('Save');
    expect(screen.getByText(/Labor ¥8\/m²/)).toBeOnTheScreen();
  });

  test('deletes a service after confirmation', async () => {
    await openServices(buildService({ name: 'Regrouting' }));
    await pressButton(/^Regrouting/);
    await pressButton('Delete service');
    await pressButton('Delete');
    expect(screen.getByText('No services yet')).toBeOnTheScreen();
  });
});

describe('behavior shared by every form', () => {
  test('a missing required value shows a field error', async () => {
    await fillNewService({ Name: ' ' });
    await pressButton('Save');
    expect(screen.getByText('Enter a service name')).toBeOnTheScreen();
  });

  test('editing a field clears its error', async () => {
    await fillNewService({ Name: '' });
    await pressButton('Save');
    await fillFields({ Name: 'F' });
    expect(screen.queryByText('Enter a service name')).toBeNull();
  });

  test('text past the limit shows the limit before any save', async () => {
    await fillNewService({ Name: 'x'.repeat(121) });
    expect(
      screen.getByText('Use at most 120 characters. This has 121'),
    ).toBeOnTheScreen();
  });

  test('a failed write shows the save error and keeps the values', async () => {
    const phone = await fillNewService();
    phone.connection.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floor tiling');
  });

  test('a retry after a failed write saves one record', async () => {
    const phone = await fillNewService();
    phone.connection.failNextWrite();
    await pressButton('Save');
    await pressButton('Save');
    expect(await phone.repository.services.list()).toHaveLength(1);
  });

  test('a double tap saves once, with one haptic tap', async () => {
    const phone = await fillNewService();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();
    expect(phone.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('the back button dismisses the discard prompt and keeps the edits', async () => {
    const phone = await fillNewService();
    await pressButton('Back');
    await pressBackButton(phone);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floor tiling');
  });

  test('discarding leaves without saving', async () => {
    await fillNewService();
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('No services yet')).toBeOnTheScreen();
  });

  test('Retry recovers from a failed read', async () => {
    const phone = await openServices(buildService({ name: 'Regrouting' }));
    phone.connection.failNextRead();
    await pressButton(/^Regrouting/);
    await pressButton('Retry');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Regrouting');
  });
});
