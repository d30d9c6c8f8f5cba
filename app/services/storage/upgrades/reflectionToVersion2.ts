export function reflectionToVersion2(reflection: unknown) {
    return { ...(reflection as object), line: '' };
}
