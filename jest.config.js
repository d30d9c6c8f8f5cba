const moduleNameMapper = { '^@/(.*)$': '<rootDir>/app/$1' };

const phoneProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/tests/{screens,phone}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/app/tests/support/setup.ts'],
    // The in-memory server that the screens talk to runs on these.
    fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
    // With the React Compiler, as the app ships.
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
    },
    moduleNameMapper,
});

module.exports = {
    // The first screen test of a file compiles the whole app.
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'node',
            testMatch: [
                '<rootDir>/{astro,backend,contract,dev}/**/*.test.ts',
                '<rootDir>/app/tests/unit/**/*.test.ts',
            ],
            transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { isServer: true } }] },
            moduleNameMapper,
        },
        phoneProject('ios'),
        phoneProject('android'),
    ],
};
