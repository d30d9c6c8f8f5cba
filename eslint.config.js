const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services'].map(
    (name) => `app/${name}`,
);

const BACKEND_LAYERS = ['controllers', 'services', 'repositories', 'entities'].map(
    (name) => `backend/src/${name}`,
);

const oneWay = (layers) =>
    layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const zones = [
    ...oneWay(APP_LAYERS),
    ...oneWay(BACKEND_LAYERS),
    ...oneWay(['dev', 'app', 'contract', 'astro']),
    ...oneWay(['dev', 'backend', 'contract', 'astro']),
    { target: 'app', from: 'backend' },
    { target: 'backend', from: 'app' },
    { target: APP_LAYERS, from: 'app/phone', message: 'Only entry points import the phone.' },
    { target: 'app/components/ui', from: 'app', except: ['./components/ui', './theme'] },
];

/** The zones see only paths, so imports by package name get a rule of their own. */
const mayImport = (workspace, allowed) => ({
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: ['**/tests/**'],
    rules: {
        'no-restricted-imports': [
            'error',
            { patterns: ['@phaseleaf/*', ...allowed.map((name) => `!@phaseleaf/${name}`)] },
        ],
    },
});

/** Packages, then `@/`, then relative paths, each in the order of the alphabet. */
const IMPORT_ORDER = {
    groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
    pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
    pathGroupsExcludedImportTypes: [],
    alphabetize: { order: 'asc', caseInsensitive: true },
};

module.exports = defineConfig([
    { ignores: ['**/.expo', '**/dist', '**/ios', '**/android', '**/expo-env.d.ts'] },
    expo,
    {
        settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
        rules: {
            // It flags the documented use of libraries such as fast-check.
            'import/no-named-as-default-member': 'off',
            'import/order': ['error', IMPORT_ORDER],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['**/tests/**'],
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    mayImport('app', ['contract', 'astro']),
    mayImport('backend', ['contract', 'astro']),
    mayImport('contract', ['astro']),
    mayImport('astro', []),
    {
        files: ['{app,astro,contract}/**/*.{ts,tsx}'],
        ignores: ['**/tests/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|toLocale(Date|Time)String)$/]',
                    message: 'Hermes gets local time wrong. Use the zone functions in astro/.',
                },
                {
                    selector:
                        'MemberExpression[property.name=/^(toSorted|groupBy|PluralRules|RelativeTimeFormat|ListFormat|Segmenter)$/]',
                    message: 'Hermes lacks this.',
                },
            ],
        },
    },
]);
