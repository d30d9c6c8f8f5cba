import type { Page } from '@playwright/test';
import { test } from './shoot';

const WORK = {
    id: 'work',
    name: 'Work',
    account: 'ana.lindqvist@northern-lights.example',
    visible: true,
    writable: true,
    isDefault: true,
};

/** Changes the stand-in calendar, as the user would outside the app, and starts the app again. */
async function changeCalendar(page: Page, changes: object) {
    await page.evaluate((changed) => {
        const state = JSON.parse(localStorage.getItem('stand-in-calendar') ?? '{}');
        localStorage.setItem('stand-in-calendar', JSON.stringify({ ...state, ...changed }));
    }, changes);
    await page.goto('/');
}

test('The phone’s calendar', async ({ page, user, shoot }) => {
    await user.signIn('yearly@phaseleaf.test');
    await user.addEntry('Dentist', '15:00');
    await user.tap('Settings');
    await shoot('calendar-settings');
    await user.tap(/^Calendars/);
    await shoot('calendars');

    await changeCalendar(page, { calendars: [WORK], events: [] });
    await user.find('button', 'Put it back').scrollIntoViewIfNeeded();
    await shoot('calendar-gone');
    await user.tap('Settings');
    await shoot('calendar-gone-settings');
    await user.tap(/^Calendars/);
    await shoot('calendars-one');
});
