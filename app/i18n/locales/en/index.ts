import account from './account.json';
import ask from './ask.json';
import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import entries from './entries.json';
import errorLog from './errorLog.json';
import friends from './friends.json';
import journal from './journal.json';
import legal from './legal.json';
import month from './month.json';
import moon from './moon.json';
import pad from './pad.json';
import paywall from './paywall.json';
import reminders from './reminders.json';
import settings from './settings.json';
import widget from './widget.json';

export const en = {
    ...account,
    ...ask,
    ...backup,
    ...calendar,
    ...common,
    ...entries,
    ...errorLog,
    ...friends,
    ...legal,
    ...journal,
    ...month,
    ...moon,
    ...pad,
    ...paywall,
    ...reminders,
    ...settings,
    ...widget,
};
