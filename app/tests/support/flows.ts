import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_QUESTIONS } from '@/content/testQuestions';
import { pick, settle, tap, type, wait } from './user';

export async function askForCode(email: string) {
    await type('Your e-mail', email);
    await tap('Send me a code');
}

export async function enterCode(phone, email: string) {
    await type('Code', phone.backend.lastCode(email));
    await tap('Sign in');
}

export async function signIn(phone, email: string) {
    await askForCode(email);
    await enterCode(phone, email);
}

export async function signOut() {
    await tap('Settings');
    await tap(/Sign out/);
}

export async function searchPlace(query: string) {
    await type('Birthplace', query);
    await wait(1000);
}

/** Without a time, it is marked as unknown. */
export async function enterBirth(city: string, country: string, date: string, time?: string) {
    await choosePlace(city, country);
    await pick('Birth date', date);
    if (time) await pick('Birth time', time);
    else await tap(/I don’t know the time/, 'switch');
}

export async function choosePlace(city: string, country: string) {
    await searchPlace(`${city}, ${country}`);
    fireEvent.press(screen.getAllByText(city)[0]);
    await settle();
}

export async function takeTestAs(sign: string) {
    for (const { options } of TEST_QUESTIONS) {
        await tap(options.find(({ weights }) => sign in weights).label, 'radio');
        await tap(/^(Next|See my result)$/);
    }
}

/** What 90 days without use do to the phone's session. */
export async function endSessionOnServer(phone) {
    await phone.network.apiWith(await phone.tokenVault.read()).signOut();
}

export async function storedText({ storage }) {
    return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}
