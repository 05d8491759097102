import { alertsTours } from './alerts';
import { arrestTours } from './arrest';
import { exportsTours } from './exports';
import { guideTours } from './guide';
import { jobTours } from './job';
import { printersTours } from './printers';
import { settingsTours } from './settings';
import { vitalsTours } from './vitals';
import { watchTours } from './watch';

const TOURS_BY_FEATURE = {
  job: jobTours,
  arrest: arrestTours,
  vitals: vitalsTours,
  settings: settingsTours,
  alerts: alertsTours,
  exports: exportsTours,
  printers: printersTours,
  watch: watchTours,
  guide: guideTours,
};

export const ALL_TOURS = Object.entries(TOURS_BY_FEATURE).flatMap(([feature, tours]) =>
  Object.entries(tours).map(([name, runTour]) => ({ name: `${feature}/${name}`, runTour })),
);
