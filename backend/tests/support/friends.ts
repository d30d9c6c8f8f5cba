import type { TestApi, TestUser } from './testApi';

export const inviteMails = (api: TestApi) =>
    api.mails.filter(({ subject }) => subject.includes('invited'));

/** Withdraws, declines or removes, whichever fits the one row in the user's list. */
export async function removeOnlyFriend(user: TestUser): Promise<void> {
    const [{ id }] = await user.friends();
    await user.delete(`/friends/${id}`);
}

export async function acceptOnlyRequest(user: TestUser): Promise<void> {
    const [{ id }] = await user.friends();
    await user.post(`/friends/${id}/accept`);
}
