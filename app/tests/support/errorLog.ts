let logged: string[] = [];
let expected: RegExp[] = [];

/** Stands in for the phone's log. A line that the test did not expect fails it. */
export const logError = (error: unknown, message: string) =>
    void logged.push(`${message}: ${error}`);

export const loggedErrors = () => [...logged];

/** Call it where a test causes a failure on purpose. */
export const allowLogged = (pattern: RegExp) => void expected.push(pattern);

afterEach(() => {
    const unexpected = logged.filter((line) => !expected.some((pattern) => pattern.test(line)));
    logged = [];
    expected = [];
    expect(unexpected).toEqual([]);
});
