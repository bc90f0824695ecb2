import accounts from './accounts.json';
import advisor from './advisor.json';
import analysis from './analysis.json';
import backup from './backup.json';
import categories from './categories.json';
import common from './common.json';
import debits from './debits.json';
import files from './files.json';
import fints from './fints.json';
import formats from './formats.json';
import insights from './insights.json';
import keys from './keys.json';
import logins from './logins.json';
import onlineService from './onlineService.json';
import payments from './payments.json';
import platform from './platform.json';
import rules from './rules.json';
import settings from './settings.json';
import store from './store.json';
import transactions from './transactions.json';
import unlock from './unlock.json';

export const GERMAN_RESOURCES = {
  accounts,
  advisor,
  analysis,
  backup,
  categories,
  common,
  debits,
  files,
  fints,
  formats,
  insights,
  keys,
  logins,
  onlineService,
  payments,
  platform,
  rules,
  settings,
  store,
  transactions,
  unlock,
};
