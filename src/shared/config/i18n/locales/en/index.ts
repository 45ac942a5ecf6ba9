import {appPicker} from './appPicker';
import {apps} from './apps';
import {commitment} from './commitment';
import {common} from './common';
import {history} from './history';
import {lockNow} from './lockNow';
import {onboarding} from './onboarding';
import {overlay} from './overlay';
import {permissions} from './permissions';
import {quest} from './quest';
import {quickStart} from './quickStart';
import {rewards} from './rewards';
import {rules} from './rules';
import {settings} from './settings';
import {startup} from './startup';
import {system} from './system';
import {tabs} from './tabs';
import {time} from './time';

export const en = {
  appPicker,
  apps,
  commitment,
  common,
  history,
  lockNow,
  onboarding,
  overlay,
  permissions,
  quest,
  quickStart,
  rewards,
  rules,
  settings,
  startup,
  system,
  tabs,
  time,
} as const;
