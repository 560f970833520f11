import { about } from './about';
import { allocation } from './allocation';
import { backup } from './backup';
import { backupProblems } from './backup-problems';
import { common } from './common';
import { community } from './community';
import { currencies } from './currencies';
import { entries } from './entries';
import { guides } from './guides';
import { home } from './home';
import { lookups } from './lookups';
import { maintenance } from './maintenance';
import { more } from './more';
import { recurringExpenses } from './recurring-expenses';
import { reminders } from './reminders';
import { rideCheck } from './ride-check';
import { settings } from './settings';
import { statistics } from './statistics';
import { validation } from './validation';
import { vehicles } from './vehicles';
import { workLogs } from './work-logs';

export const en = {
  about,
  allocation,
  backup,
  backupProblems,
  common,
  community,
  currencies,
  entries,
  guides,
  home,
  lookups,
  maintenance,
  more,
  recurringExpenses,
  reminders,
  rideCheck,
  settings,
  statistics,
  validation,
  vehicles,
  workLogs,
};

/** Every other catalog is typed against the English one. */
export type Messages = typeof en;
