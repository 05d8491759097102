import { type AppPage, expect, test } from './support/app-page';

test.use({ viewport: { width: 360, height: 640 } });

async function pressAt(app: AppPage, time: string, ...names: (string | RegExp)[]) {
  await app.setClock(time);
  await app.press(...names);
}

async function getSharedText(app: AppPage) {
  return (await app.pressAndGetSharedFile('Share text')).bytes.toString();
}

test('a trauma job with PHEA and blood that crosses midnight is handed over with dates', async ({
  app,
}) => {
  await pressAt(app, '23:40:00', 'Start Job', /^Next phase/, /^Next phase/);
  await pressAt(app, '23:50:00', /^Next phase/, /^Next phase/);
  await pressAt(app, '23:58:00', 'Job', 'Interventions', 'PHEA induction', /^Now/);
  await pressAt(app, '2027-01-11T00:06:00Z', 'Blood', 'Red cells', /^Now/);
  await app.endJob('Hospital handover');
  expect(await getSharedText(app)).toContain(
    'PHEA induction, 23:58 (10 Jan)\nRed cells, 00:06 (11 Jan)',
  );
});

test('a simulated arrest with ROSC, re-arrest and TOR is reported with its figures', async ({
  app,
}) => {
  await pressAt(
    app,
    '10:00:00',
    /^Simulation/,
    'Start Job',
    'Job',
    'Arrest',
    /^Initial events/,
    'Time of arrest: Now',
    'Done',
  );
  await pressAt(app, '10:09:00', 'CPR start');
  await pressAt(app, '10:20:00', 'ROSC');
  await pressAt(app, '10:24:00', 'Re-arrest');
  await pressAt(app, '10:50:00', 'TOR', 'Log TOR');
  await app.endJob('Life extinct');
  await app.press(/^Life extinct, Simulation/);
  expect(await getSharedText(app)).toMatch(
    /^SIMULATION.*Low-flow: 37:00.*Total time in arrest: 46:00/s,
  );
});
