import { allocation } from './allocation';
import { common } from './common';
import { entries } from './entries';
import { home } from './home';
import { lookups } from './lookups';
import { maintenance } from './maintenance';
import { reminders } from './reminders';
import { validation } from './validation';
import { vehicles } from './vehicles';

export const en = {
  allocation,
  common,
  entries,
  home,
  lookups,
  maintenance,
  reminders,
  validation,
  vehicles,
};

/** Every other catalog is typed against the English one. */
export type Messages = typeof en;
