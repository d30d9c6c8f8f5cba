import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { datesOf, NO_TIME_NAMED, read } from './support';

const FOLDER = join(__dirname, 'questions');

const questions = readdirSync(FOLDER)
    .flatMap((file) => readFileSync(join(FOLDER, file), 'utf8').split('\n'))
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split(' | '))
    .map(([text, outcomes, dates = NO_TIME_NAMED]) => ({ text, outcomes, dates }));

test.each(questions)('“$text” is read as labelled', ({ text, outcomes, dates }) => {
    const question = read(text);

    expect(outcomes.split('/')).toContain(question.outcome);
    expect(question.dates).toEqual(question.topicId && datesOf(dates));
});
