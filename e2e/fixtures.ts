import { test as base, expect } from '@playwright/test';

export { expect };

/** The same actions as test/userActions.ts, so that one flow can run in both runners. */
function createUser(page) {
  const getControl = (name, role) =>
    page.getByRole(role, { name, exact: true });
  const pressButton = (name, role = 'button') => getControl(name, role).click();
  return {
    pressButton,
    selectTab: name => pressButton(name, 'tab'),
    selectOption: name => pressButton(name, 'radio'),
    toggleCheckbox: name => pressButton(name, 'checkbox'),
    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) {
        await getControl(label, 'textbox').fill(text);
      }
    },
    expectText: text =>
      expect(
        page.getByText(text, { exact: true }).filter({ visible: true }).first(),
      ).toBeVisible(),
  };
}

/** Opens the preview. A console error, or a request that leaves the page's origin, fails the test. */
export const test = base.extend({
  user: async ({ page, baseURL }, runTest) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        faults.push(message.text());
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.setSystemTime(new Date('2027-01-12T09:00:00'));
    await page.goto('/');
    await runTest(createUser(page));
    expect(faults).toEqual([]);
  },
});
