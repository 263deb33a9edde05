import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../src/components/ui/Touchable';

/** Longer than any animation, and shorter than a toast. */
const SETTLE_MS = 400;

/** Lets pending reads, writes and animations finish. */
export async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** A row's accessible name is its texts joined by ", ", so `/^Kitchen/` finds a row. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export const selectTab = (name: string | RegExp) => pressButton(name, TAB_ROLE);

/** A chip, a segment or a row of an option sheet. */
export const selectOption = (name: string | RegExp) =>
  pressButton(name, 'radio');

export const toggleCheckbox = (name: string | RegExp) =>
  pressButton(name, 'checkbox');

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await settleApp();
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
  await settleApp();
}

/** Android's back button, while a sheet or dialog is open. */
export async function pressBackButton({ backButtonListeners }) {
  act(() => void [...backButtonListeners].at(-1)());
  await settleApp();
}
