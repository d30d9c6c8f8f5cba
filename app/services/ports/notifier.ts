import { z } from 'zod';
import { dateSchema } from '../entries/span';
import type { Permission } from './permission';

export const reminderTargetSchema = z.union([
    z.object({ lunationId: z.string() }),
    z.object({ date: dateSchema }),
]);

/** What tapping a reminder opens. */
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type Reminder = { id: string; at: Date; title: string; body: string; opens: ReminderTarget };

/** The phone's local notifications. */
export type Notifier = {
    permission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    /** Afterwards these are the only reminders pending. */
    replaceAll(reminders: Reminder[]): Promise<void>;
    /** Removes the pending reminders, and those already in the notification centre. */
    clear(): Promise<void>;
    /** Also reports the tap that started the app. Returns a function that stops listening. */
    onOpen(handler: (target: ReminderTarget) => void): () => void;
};
