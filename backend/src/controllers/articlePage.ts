import type { Article } from '@phaseleaf/contract';

/** For text between tags. No text of an article goes into an attribute. */
function escapeHtml(text: string): string {
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function articlePage({ title, sections }: Article): string {
    const body = sections.map(
        ({ heading, text }) => `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(text)}</p>`,
    );

    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Phaseleaf</title>
<style>
body { max-width: 38rem; margin: auto; padding: 1.5rem; font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: break-word }
h1, h2 { font-family: Georgia, serif; font-weight: normal; line-height: 1.25 }
h2 { margin: 2rem 0 0 }
nav a { display: inline-block; padding: 0.75rem 1.25rem 0.75rem 0 }
</style>
<header>Phaseleaf</header>
<main>
<h1>${escapeHtml(title)}</h1>
${body.join('\n')}
</main>
<nav><a href="terms">Terms</a> <a href="privacy">Privacy</a> <a href="delete-account">Delete your account</a></nav>
</html>
`;
}
