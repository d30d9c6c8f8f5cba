import { openApp } from './phone';
import { tap, type } from './user';

export const SUBSCRIBER = 'monthly@phaseleaf.test';

export const openAsk = (options = {}) =>
    openApp({ signedInAs: SUBSCRIBER, url: '/ask', ...options });

export async function ask(text: string) {
    await type('What are you planning?', text);
    await tap('Find the day');
}
