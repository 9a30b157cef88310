import activity from './en/activity';
import auth from './en/auth';
import budget from './en/budget';
import chat from './en/chat';
import common from './en/common';
import data from './en/data';
import groupChat from './en/groupChat';
import groups from './en/groups';
import home from './en/home';
import notifications from './en/notifications';
import onboarding from './en/onboarding';
import reports from './en/reports';
import settings from './en/settings';
import transaction from './en/transaction';
import voice from './en/voice';

export const enStrings = {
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
