const FRAME_LIMIT = 8;

/** A name or a code as programs write them, such as `TypeError` or `ERR_EVENT_NOT_FOUND`. */
const IDENTIFIER = /^[\w$-]{1,60}$/;

/** Hermes writes a frame as `    at saveDraft (address at main.jsbundle:1:52311)`. */
const FRAME = /^ {4}at (?:async )?([\w$.<>?]+) \(.*:(\d+:\d+)\)$/gm;

/**
 * Says what kind of error it is and where it was thrown. Its message is always left out, because
 * JSON.parse, zod and the phone's calendar quote the text that they were given.
 */
export function describeError(error: unknown): string {
    if (!(error instanceof Error)) return `Not an Error (${typeof error})`;

    const code = 'code' in error ? String(error.code) : '';
    const kind = [error.name, code].filter((part) => IDENTIFIER.test(part)).join(' ');
    return [kind, ...framesOf(error)].join('\n');
}

/** Each as `saveDraft@1:52311`, which a source map can turn into a file and a line. */
function framesOf({ stack = '', message }: Error): string[] {
    // The stack starts with the message, whose lines could pass for frames.
    const frames = [...stack.replace(message, '').matchAll(FRAME)];
    return frames.slice(0, FRAME_LIMIT).map(([, name, position]) => `  ${name}@${position}`);
}
