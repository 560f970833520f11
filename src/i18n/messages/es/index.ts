import type { Messages } from '../en';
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
import { reminders } from './reminders';
import { settings } from './settings';
import { validation } from './validation';
import { vehicles } from './vehicles';

export const es: Messages = {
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
  reminders,
  settings,
  validation,
  vehicles,
};
