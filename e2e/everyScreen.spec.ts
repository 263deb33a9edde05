import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 48;
const CONTROLS =
  '[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea';

const tab = name => ({ name, role: 'tab' });
const PROJECT = [tab('Projects'), /^Bath and kitchen/];
const COMPANY = [tab('More'), 'Company'];

/** The controls to press from Home. The screen after each press is checked. */
const TOURS = {
  home: [
    /^Open orders/,
    /^Floor grout/,
    'Back',
    'Back',
    /^Tasks due/,
    /^Prime the screed/,
    'Back',
    'Back',
    'New project',
    /^Stage/,
  ],
  areas: [
    ...PROJECT,
    'Add room',
    'Back',
    /^Wall B/,
    /^Door/,
    'Close',
    'Plan layout',
    'Edit sizes',
    'Close',
    'Share',
  ],
  job: [
    ...PROJECT,
    tab(/^Materials/),
    'Add material',
    'Back',
    tab(/^Tasks/),
    tab(/^Orders/),
    tab(/^Quotes \d/),
    'Delete project',
  ],
  estimates: [
    tab('Toolkit'),
    /^Layout planner/,
    'Back',
    /^History/,
    /^Bathroom walls/,
    'Recalculate',
    'Calculate',
    'Save',
  ],
  quotes: [
    tab('Quotes'),
    /^Harbour Lettings/,
    'Share',
    'Close',
    'Edit',
    'Add line',
  ],
  company: [
    ...COMPANY,
    'Add milestone',
    'Back',
    tab('Team roles'),
    'Add role',
    'Back',
    tab('About'),
    /^Edit( about.*)?$/,
    'Back',
    'Add business details',
  ],
  more: [
    tab('More'),
    /^Services/,
    'New service',
    'Back',
    'Back',
    /^Inquiries/,
    /^Maya/,
    'Edit',
    'Back',
    'Back',
    'Back',
    /^Settings/,
    /^Currency/,
  ],
};

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

async function expectAccessibleScreen(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page.getByText(/^(Could not load|Something went wrong)$/),
  ).toHaveCount(0);
  expect.soft(await listSeriousViolations(page)).toEqual([]);
  expect.soft(await listSmallTargets(page)).toEqual([]);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the welcome screen is accessible', async ({ page, user }) => {
  await user.expectText('Start empty');
  await expectAccessibleScreen(page);
});

for (const [tourName, steps] of Object.entries(TOURS)) {
  test(`the ${tourName} screens open with samples and are accessible`, async ({
    page,
    user,
  }) => {
    await user.pressButton('Load sample records');
    await user.expectText('Projects by stage');
    await expectAccessibleScreen(page);
    for (const step of steps) {
      const { name, role } = step.role ? step : { name: step };
      await test.step(`after ${name}`, async () => {
        await user.pressButton(name, role);
        await expectAccessibleScreen(page);
      });
    }
  });
}
