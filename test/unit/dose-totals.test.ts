import { formatDoseTotal } from '@/lib/domain/catalogue/dose-totals';
import type { Dose } from '@/lib/domain/catalogue/event-details';
import { formatUsage } from '@/lib/domain/catalogue/event-usage';

import { buildEvent, buildJob } from '../support/job-builder';

/** Parses `80 mg IV`. A question mark stands for a missing dose. */
function parseDose(text: string) {
  const [dose, unit = null, route = null] = text.split(' ');
  return { dose: dose === '?' ? null : dose, unit, route } as Dose;
}

test.each([
  ['adds doses', ['80 mg IV', '20 mg IV', '20 mg IV'], '120 mg IV'],
  ['is exact', ['0.1 mg', '0.2 mg'], '0.3 mg'],
  ['has no exponent', ['0.00000001 g'], '0.00000001 g'],
  ['separates routes', ['80 mg IV', '20 mg IM', '20 mg IV'], '100 mg IV + 20 mg IM'],
  ['assumes no route', ['80 mg IV', '20 mg'], '80 mg IV + 20 mg'],
  ['converts no unit', ['1 g IV', '500 mg IV'], '1 g IV + 500 mg IV'],
  ['is a lower bound if a dose is missing', ['80 mg IV', '?'], 'at least 80 mg IV'],
  ['is absent if every dose is missing', ['?', '?'], null],
  ['is absent for an infusion rate', ['5 mL/h IV', '10 mL/h IV'], null],
  ['is absent for a flow rate', ['15 L/min', '4 L/min'], null],
  ['is absent for shock energies', ['150 J', '200 J'], null],
])('a total %s', (_title, doses, expected) => {
  expect(formatDoseTotal(doses.map(parseDose))).toBe(expected);
});

test.each([
  ['80 mg IV', '1 dose · 80 mg IV so far · last 10:05'],
  ['50 micrograms IV', '50 micrograms IV so far · last 10:05'],
  ['?', '1 dose · last 10:05'],
])('the usage after a dose of %s is "%s"', (dose, expected) => {
  const event = buildEvent('fentanyl', '10:05', parseDose(dose));
  expect(formatUsage(buildJob([event]), event)).toBe(expected);
});
