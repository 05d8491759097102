import { alertsScenarios } from './alerts';
import { arrestScenarios } from './arrest';
import { dashboardScenarios } from './dashboard';
import { drugsScenarios } from './drugs';
import { exportsScenarios } from './exports';
import { guideScenarios } from './guide';
import { historyScenarios } from './history';
import { jobScenarios } from './job';
import { printersScenarios } from './printers';
import { reportScenarios } from './report';
import { settingsScenarios } from './settings';
import { storageScenarios } from './storage';
import { vitalsScenarios } from './vitals';
import { watchScenarios } from './watch';

const SCENARIOS_BY_FEATURE = {
  job: jobScenarios,
  drugs: drugsScenarios,
  arrest: arrestScenarios,
  dashboard: dashboardScenarios,
  vitals: vitalsScenarios,
  settings: settingsScenarios,
  alerts: alertsScenarios,
  exports: exportsScenarios,
  report: reportScenarios,
  printers: printersScenarios,
  storage: storageScenarios,
  watch: watchScenarios,
  history: historyScenarios,
  guide: guideScenarios,
};

export const ALL_SCENARIOS = Object.entries(SCENARIOS_BY_FEATURE).flatMap(([feature, scenarios]) =>
  Object.entries(scenarios).map(([name, runScenario]) => ({
    name: `${feature}/${name}`,
    runScenario,
  })),
);
