import { emailField } from '../src';

it.each([
    'r&d@x.example',
    "o'brien@example.ie",
    'a=b/c#d{e}~f@example.com',
    'post@müller.example',
    'post@xn--mller-kva.example',
    'info@пример.рф',
    'info@xn--e1afmkfd.xn--p1ai',
    'info@उदाहरण.भारत',
])('accepts %s', (email) => {
    expect(emailField.parse(email)).toBe(email);
});

it.each([
    ['capitals and spaces', ' Ana@Example.COM\u00a0', 'ana@example.com'],
    ['full-width letters', 'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ana@example.com'],
    ['invisible marks', '\u202aana\u200b@example.com\u202c', 'ana@example.com'],
    ['a contact’s name', 'Ana Müller <ana@example.com>', 'ana@example.com'],
    ['a link', 'mailto:ana@example.com', 'ana@example.com'],
    ['a curly apostrophe', 'o’brien@example.ie', "o'brien@example.ie"],
    ['a separate accent', 'post@mu\u0308ller.example', 'post@müller.example'],
])('tidies %s', (_, typed, email) => {
    expect(emailField.parse(typed)).toBe(email);
});

it.each([
    'ana',
    '@example.com',
    'ana@example',
    'ana@example.c',
    'ana@example..com',
    'ana.@example.com',
    'ana maria@example.com',
    'ana@127.0.0.1',
    'ana,ben@example.com',
    'ana@example.com, ben@example.com',
    'Ana <ana@example.com>, Ben <ben@example.com>',
    'ana@example.com\r\nsubject: hello',
])('refuses %j', (typed) => {
    expect(() => emailField.parse(typed)).toThrow('does not look like an e-mail address');
});

it('says why it refuses an accent before the @', () => {
    expect(emailField.safeParse('jürgen@example.com').error?.issues[0].message).toMatch(/A to Z/);
});
