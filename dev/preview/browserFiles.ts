import type { Files } from '@/services/ports/files';

/** A download or an alert for the share sheet, and the browser's file chooser for the phone's. */
export const browserFiles: Files = {
    async share(name, json) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
        link.download = name;
        link.click();
    },
    shareText: async (text) => window.alert(text),
    discardShared: async () => {},
    pick: () =>
        new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.onchange = () => resolve(input.files?.[0] ?? null);
            input.oncancel = () => resolve(null);
            input.click();
        }),
};
