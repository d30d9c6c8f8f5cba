import { privacyArticle, termsArticle, type Operator } from '@phaseleaf/contract';
import { createTestApi } from '../support/testApi';
import { setUpDatabase } from '../support/testDatabase';

const database = setUpDatabase();

async function open(url: string, operator?: Operator) {
    const { server } = await createTestApi(database, { operator });
    return server.inject({ url });
}

describe.each(['/privacy', '/terms', '/delete-account'])('%s', (url) => {
    it('is a page that needs no sign-in', async () => {
        expect(await open(url)).toMatchObject({
            statusCode: 200,
            headers: { 'content-type': 'text/html; charset=utf-8' },
        });
    });

    it('gives the contact address', async () => {
        const { body } = await open(url, { email: 'help@example.com' });
        expect(body).toContain('us at help@example.com');
    });

    it('shows the operator’s name and address as text, never as markup', async () => {
        const { body } = await open(url, { name: '<b>Sun & Moon', email: '<i>@example.com' });
        expect(body).toMatch(/&lt;b&gt;Sun &amp; Moon.*&lt;i&gt;@example\.com/);
    });

    it('names nobody when no operator is set', async () => {
        expect((await open(url)).body).not.toMatch(/@|run by|Who we are|undefined/);
    });
});

it.each([
    ['/privacy', privacyArticle({})],
    ['/terms', termsArticle({})],
])('%s has every section of the app’s text', async (url, { sections }) => {
    const { body } = await open(url);
    expect(sections.filter(({ text }) => !body.includes(text))).toEqual([]);
});

it('adds no second full stop to a company’s name', async () => {
    expect((await open('/terms', { name: 'Moon Ltd.' })).body).toContain('run by Moon Ltd.</p>');
});
