type Section = { heading: string; text: string };

/** Plain text that the app shows as a screen and the server as a page. */
export type Article = { title: string; sections: Section[] };

/** Who runs the service. Both are settings, and the texts leave out what is not set. */
export type Operator = { name?: string; email?: string };

export function operatorSections({ name, email }: Operator): Section[] {
    const sentences = [
        // A name such as "Moon Ltd." brings its own full stop.
        name && `Phaseleaf is run by ${name.replace(/\.$/, '')}.`,
        email && `You can write to us at ${email}.`,
    ];
    const text = sentences.filter(Boolean).join(' ');
    return text ? [{ heading: 'Who we are', text }] : [];
}
