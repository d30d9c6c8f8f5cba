/** Version 1 had one switch, for a reminder 15 minutes before every appointment. */
export function preferencesToVersion2(data: unknown) {
    const { appointmentReminders, ...others } = data as { appointmentReminders?: boolean };
    return { ...others, appointmentReminder: appointmentReminders ? 'quarterHourBefore' : 'never' };
}
