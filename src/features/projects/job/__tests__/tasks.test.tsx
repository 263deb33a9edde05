import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../../../test/records';
import { openScreen } from '../../../../../test/renderApp';
import { createPhoneWithProject } from '../../../../../test/seedProject';
import { TODAY } from '../../../../../test/testDependencies';
import {
  fillFields,
  pressButton,
  selectOption,
  settleApp,
  toggleCheckbox,
} from '../../../../../test/userActions';
import { openPanel } from './openPanel';

const prime = buildTask({ title: 'Prime', dueDate: '2027-01-11' });
const seal = buildTask({ title: 'Seal', dueDate: TODAY });

const getCheckbox = name => screen.getByRole('checkbox', { name });

async function openDueTasks(tasks) {
  const phone = await createPhoneWithProject({ tasks });
  await openScreen(phone, 'DueTaskList');
  return phone;
}

describe("a project's tasks", () => {
  test('a new task appears with its due date', async () => {
    await openPanel('tasks');
    await pressButton('Add task');
    await fillFields({ Title: 'Prime' });
    await selectOption('Tomorrow');
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: 'Prime, Tomorrow' }),
    ).toBeOnTheScreen();
  });

  test('a due date can be cleared', async () => {
    const { repository } = await openPanel('tasks', { tasks: [prime] });
    await pressButton(/^Prime/);
    await pressButton('Clear due date');
    await pressButton('Save');
    expect((await repository.tasks.get(prime.id)).dueDate).toBeNull();
  });

  test('a task can be deleted', async () => {
    await openPanel('tasks', { tasks: [prime] });
    await pressButton(/^Prime/);
    await pressButton('Delete task');
    await pressButton('Delete');
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('standard tasks skip a title that the project has', async () => {
    await openPanel('tasks', { tasks: [buildTask({ title: 'Lay the tile' })] });
    await pressButton('Add standard tasks');
    expect(screen.getByText('0 of 10 done')).toBeOnTheScreen();
  });
});

describe('the due task list', () => {
  test('marks an overdue task', async () => {
    await openDueTasks([prime]);
    expect(
      screen.getByRole('button', {
        name: 'Prime, Kitchen · Yesterday, Overdue',
      }),
    ).toBeOnTheScreen();
  });

  test('a toggle gives a haptic tap', async () => {
    const phone = await openDueTasks([prime]);
    await toggleCheckbox('Prime');
    expect(phone.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test('two concurrent toggles both save', async () => {
    const { repository } = await openDueTasks([prime, seal]);
    fireEvent.press(getCheckbox('Prime'));
    fireEvent.press(getCheckbox('Seal'));
    await settleApp();
    expect((await repository.tasks.listDue({ today: TODAY })).rows).toEqual([]);
  });

  test('a completed task keeps its position', async () => {
    await openDueTasks([prime, seal]);
    await toggleCheckbox('Prime');
    expect(screen.getAllByRole('checkbox')[0]).toBeChecked();
  });

  test('a second toggle undoes the first', async () => {
    const { repository } = await openDueTasks([prime]);
    await toggleCheckbox('Prime');
    await toggleCheckbox('Prime');
    expect((await repository.tasks.get(prime.id)).isDone).toBe(false);
  });

  test('a failed toggle is reverted and reported', async () => {
    const phone = await openDueTasks([prime]);
    phone.connection.failNextWrite();
    await toggleCheckbox('Prime');
    expect(getCheckbox('Prime')).not.toBeChecked();
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  });

  test('a task created from the list is due today', async () => {
    await openDueTasks([]);
    await pressButton('New task');
    await selectOption(/^Kitchen/);
    await fillFields({ Title: 'Seal' });
    await pressButton('Save');
    expect(
      screen.getByRole('button', { name: 'Seal, Kitchen, Today' }),
    ).toBeOnTheScreen();
  });
});
