import activity from './ar/activity';
import auth from './ar/auth';
import budget from './ar/budget';
import chat from './ar/chat';
import common from './ar/common';
import data from './ar/data';
import groupChat from './ar/groupChat';
import groups from './ar/groups';
import home from './ar/home';
import notifications from './ar/notifications';
import onboarding from './ar/onboarding';
import reports from './ar/reports';
import settings from './ar/settings';
import transaction from './ar/transaction';
import voice from './ar/voice';

export const arStrings = {
  activity,
  auth,
  budget,
  chat,
  common,
  data,
  groupChat,
  groups,
  home,
  notifications,
  onboarding,
  reports,
  settings,
  transaction,
  voice,
};
