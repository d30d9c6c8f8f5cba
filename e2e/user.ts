import type { Page } from '@playwright/test';
import { TEST_QUESTIONS } from '../app/content/testQuestions';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export type User = ReturnType<typeof createUser>;

/** What a person does in the preview, found by role and label as a screen reader would find it. */
export function createUser(page: Page, lastCode: (email: string) => string) {
    const find = (role: Role, name: Name) => page.getByRole(role, { name, exact: true });
    const tap = (name: Name, role: Role = 'button') => find(role, name).first().click();
    const type = (label: Name, text: string) => find('textbox', label).fill(text);

    async function pick(title: string, value: string) {
        await tap(new RegExp(`^${title},`));
        await type(/YYYY-MM-DD|HH:MM/, value);
        await tap('Done');
    }

    async function choose(title: string, option: string) {
        await tap(new RegExp(`^${title},`));
        await tap(option, 'radio');
    }

    async function askForCode(email: string) {
        await type('Your e-mail', email);
        await tap('Send me a code');
        await find('textbox', 'Code').waitFor();
    }

    async function enterCode(email: string) {
        await type('Code', lastCode(email));
        await tap('Sign in');
    }

    /** With a time it is an appointment, and without one a to-do. */
    async function startEntry(title: string, time?: string) {
        await tap('Add an entry');
        await type('Title', title);
        if (!time) return;
        await tap('Appointment', 'radio');
        await pick('Start time', time);
    }

    return {
        find,
        tap,
        type,
        pick,
        choose,
        askForCode,
        enterCode,
        startEntry,
        signIn: (email: string) => askForCode(email).then(() => enterCode(email)),
        signOut: () => tap('Settings').then(() => tap('Sign out')),
        addEntry: (title: string, time?: string) => startEntry(title, time).then(() => tap('Save')),
        async enterBirth(city: string, date: string, time?: string) {
            await type('Birthplace', city);
            await tap(new RegExp(`^${city}`));
            await pick('Birth date', date);
            if (time) await pick('Birth time', time);
            else await tap('I don’t know the time', 'switch');
        },
        async takeTestAs(sign: string) {
            for (const { options } of TEST_QUESTIONS) {
                await page
                    .getByRole('radio')
                    .nth(options.findIndex(({ weights }) => sign in weights))
                    .click();
                await tap(/^(Next|See my result)$/);
            }
        },
        async importFile(path: string) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(/^Import/)]);
            await chooser.setFiles(path);
        },
        /** Leaves the finger down. */
        async pullSheet(distance: number) {
            await page.mouse.move(290, 300);
            await page.mouse.down();
            await page.mouse.move(290 - distance, 300, { steps: 8 });
        },
        goOffline: () =>
            page.route('http://127.0.0.1:*/**', (route) => route.abort('internetdisconnected')),
    };
}
