import type { PhoneEvent } from '../ports/phoneCalendar';
import type { StorageServices } from '../services';
import { userKey } from '../storage/keys';
import { createLinkStore, isPlaced, LINKS, linksToEvent } from './links';
import { markerIn } from './marker';
import { isFoundById } from './recognise';

export type OtherAccounts = Awaited<ReturnType<typeof loadOtherAccounts>>;

/** The other accounts that have used this phone. Their links rest while they are signed out. */
export async function loadOtherAccounts(services: StorageServices, ownStorageId: string) {
    const linkKey = new RegExp(`^${userKey('([^:]+)', LINKS)}:`);
    const ownPrefix = userKey(ownStorageId, '');
    const keys = (await services.storage.getAllKeys()).filter((key) => !key.startsWith(ownPrefix));
    const storageIds = new Set(keys.flatMap((key) => key.match(linkKey)?.[1] ?? []));
    const stores = [...storageIds].map((storageId) => createLinkStore(services, storageId));
    // A store logs the links that it cannot read, and offers the rest.
    await Promise.allSettled(stores.map((store) => store.load()));

    return {
        haveMade: (event: PhoneEvent) =>
            stores.some((store) => {
                const marker = markerIn(event.notes);
                if (marker) return store.get().byId(marker.id) !== undefined;
                const links = linksToEvent(store.get(), event.id).filter(isPlaced);
                return links.some((link) => isFoundById(event, link));
            }),
    };
}
