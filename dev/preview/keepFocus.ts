// react-native-web ignores `submitBehavior` and leaves every field after Return. On a phone the
// to-do line, whose key reads Next, stays ready for the next to-do.
document.addEventListener(
    'keydown',
    ({ key, target }) => {
        const isTodoLine = target instanceof HTMLInputElement && target.enterKeyHint === 'next';
        if (key === 'Enter' && isTodoLine && target.value.trim() !== '')
            target.addEventListener('blur', () => target.focus(), { once: true });
    },
    { capture: true },
);
