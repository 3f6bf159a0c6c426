import alerts from './alerts.json';
import answer from './answer.json';
import attachments from './attachments.json';
import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import debts from './debts.json';
import detail from './detail.json';
import editor from './editor.json';
import csv from './csv.json';
import garage from './garage.json';
import home from './home.json';
import ledgers from './ledgers.json';
import more from './more.json';
import onboarding from './onboarding.json';
import reminder from './reminder.json';
import rent from './rent.json';
import search from './search.json';
import settings from './settings.json';
import statistics from './statistics.json';
import templates from './templates.json';

export default {
  alerts,
  answer,
  attachments,
  backup,
  calendar,
  common,
  debts,
  detail,
  editor,
  csv,
  garage,
  home,
  ledgers,
  more,
  onboarding,
  reminder,
  rent,
  search,
  settings,
  statistics,
  templates,
};
