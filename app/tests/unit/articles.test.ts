function articlesBuiltWith(settings: Record<string, string>) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
    jest.resetModules();
    return jest.requireActual('@/content/articles');
}

afterEach(() => jest.restoreAllMocks());

describe.each(['TERMS', 'PRIVACY'])('%s', (name) => {
    it('ends with the operator that the app was built with', () => {
        const articles = articlesBuiltWith({
            EXPO_PUBLIC_OPERATOR_NAME: 'Sun & Moon',
            EXPO_PUBLIC_OPERATOR_EMAIL: 'help@example.com',
        });

        expect(articles[name].sections.at(-1).text).toBe(
            'Phaseleaf is run by Sun & Moon. You can write to us at help@example.com.',
        );
    });

    it('names nobody in a build without one', () => {
        expect(JSON.stringify(articlesBuiltWith({})[name])).not.toContain('Who we are');
    });
});
