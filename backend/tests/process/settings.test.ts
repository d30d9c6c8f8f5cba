import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { settingsSchema } from '../../src/config';

const example = parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8'));

it('lists every setting in the example file', () => {
    expect(Object.keys(example).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});

it('fills in nothing but the port, so that no sample secret or operator can go live', () => {
    expect(Object.keys(example).filter((name) => example[name] !== '')).toEqual(['PORT']);
});
