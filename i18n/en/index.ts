import { common, problems, tabs, validation } from "./common";
import { goals, home, milestones, welcome } from "./goals";
import { log, patterns, weather } from "./log";
import { backup, currency, premium, reminders, settings } from "./settings";
import { breathing, craving, drafts, slip, support, urge } from "./urge";
import { voice } from "./voice";

export const en = {
  backup,
  breathing,
  common,
  craving,
  currency,
  drafts,
  goals,
  home,
  log,
  milestones,
  patterns,
  premium,
  problems,
  reminders,
  settings,
  slip,
  support,
  tabs,
  urge,
  validation,
  voice,
  weather,
  welcome,
};
