import { analysis } from './analysis';
import { common, errors, shell, task, units, validation } from './common';
import { editor } from './editor';
import { feed } from './feed';
import { planner } from './planner';
import { player } from './player';
import { progress } from './progress';
import { recorder } from './recorder';
import { results } from './results';
import { runSummary } from './runSummary';
import { settings } from './settings';
import { signIn } from './signIn';
import { teams } from './teams';

export const en = {
  common,
  errors,
  shell,
  task,
  units,
  validation,
  signIn,
  teams,
  planner,
  editor,
  player,
  results,
  recorder,
  runSummary,
  analysis,
  progress,
  feed,
  settings,
};
