import { act, fireEvent, screen } from '@testing-library/react-native';

import { Platform } from 'react-native';
import { nativePager } from './fakeNativePager';
import { isServerBusy } from './network';

type Name = string | RegExp;

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets storage, the calendar, the server and the renders that follow them finish. */
export async function settle() {
    do {
        await wait(0);
        await wait(0);
    } while (isServerBusy());
}

export async function tap(name: Name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
}

export const openTab = (name: string) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

export async function type(label: Name, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
}

/** Sets a date (`YYYY-MM-DD`) or a time (`HH:MM`). */
export async function pick(title: string, value: string) {
    await tap(new RegExp(`^${title},`));
    await type(/YYYY-MM-DD|HH:MM/, value);
    await tap('Done');
}

export async function choose(title: string, option: string) {
    await tap(new RegExp(`^${title},`));
    await tap(option, 'radio');
}

export async function swipe(direction: 'left' | 'right') {
    act(() => nativePager().swipe(direction === 'left' ? 1 : -1));
    await settle();
}

export async function startTodo(title: string) {
    await tap('Add an entry');
    await type('Title', title);
}

export async function startAppointment(title: string, time: string) {
    await startTodo(title);
    await tap('Appointment', 'radio');
    await pick('Start time', time);
}

export async function addTodo(title: string) {
    await startTodo(title);
    await tap('Save');
}

export const [startNote, addNote] = [startTodo, addTodo];

export async function addAppointment(title: string, time: string) {
    await startAppointment(title, time);
    await tap('Save');
}

export const sheetFor = (day: Name) => screen.getByRole('heading', { name: day });

export const tearingSheets = () =>
    screen.queryAllByTestId(/^tearing-/, { includeHiddenElements: true });

export const textsMatching = (pattern: RegExp) =>
    screen.getAllByText(pattern).map((text) => text.props.children);
