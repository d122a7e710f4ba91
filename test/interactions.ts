import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { MailDraft } from '@/services/mail';
import type { TestServices } from './testServices';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** Runs pending promises and timers. The default covers a write, a navigation and two list batches. */
export async function advanceTimers(durationMs = 120): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await advanceTimers();
}

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const getCheckbox = (name: Name) => screen.getByRole('checkbox', { name });

export const pressButton = (name: Name) => pressElement(getButton(name));
export const pressCheckbox = (name: Name) => pressElement(getCheckbox(name));
export const pressRadio = (name: Name) => pressElement(screen.getByRole('radio', { name }));

/** On iOS, a tab is a button whose accessibility value gives its position. */
const TAB_VALUE = { text: /^tab, / };

export const getTab = (name: string) =>
  within(screen.getByTestId('tab-bar')).getByRole('button', { name, value: TAB_VALUE });

export const openTab = (name: string) => pressElement(getTab(name));

/** Selects an underlined tab within the current screen. */
export async function selectScreenTab(name: string): Promise<void> {
  const [tab] = screen.getAllByRole('button', { name, value: TAB_VALUE });
  if (tab) await pressElement(tab);
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function chooseDate(label: string, date: string): Promise<void> {
  const fieldName = new RegExp(`^${label},`);
  await pressButton(fieldName);
  await fillField(label, date);
  await pressButton(fieldName);
}

export async function openScout(name: string): Promise<void> {
  await openTab('Scouts');
  await pressButton(new RegExp(`^${name},`));
}

export async function openReport(title: string): Promise<void> {
  await openTab('Reports');
  await pressButton(new RegExp(`^${title},`));
}

/** Returns the draft that the mail composer received. */
export async function pressEmailButton({ mail }: TestServices): Promise<MailDraft> {
  await pressButton(/^Email/);
  const [draft] = mail.composeDraft.mock.lastCall ?? [];
  if (!draft) throw new Error('mail.composeDraft was not called.');
  return draft;
}
