import type { ScreenScenario } from './screen-scenario';

export const drugsScenarios: Record<string, ScreenScenario> = {
  async panes(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', 'Drugs');
    await capture('drugs');
    await app.press(/^Cardiac/, /^Sodium bicarbonate/, /^Now/);
    await capture('drugs-cardiac');
    await app.press(/^Medical/);
    await capture('drugs-medical');
    await app.press('Interventions');
    await capture('interventions');
    await app.press(/^Breathing/);
    await capture('interventions-breathing');
    await app.press(/^Circulation/);
    await capture('interventions-circulation');
    await app.press(/^IV access/);
    await capture('intervention-sheet');
  },

  async dose(app, capture) {
    await app.pressDevControls('Running trauma job');
    await app.press('Job', 'Drugs', /^Fentanyl/, '5', '0', 'IV');
    await capture('dose-sheet');
    await app.press('Unit, micrograms');
    await capture('dose-units');
    await app.press('mg', /^More routes/);
    await capture('dose-more-routes');
    await app.press('Nebulised', 'Choose time', '5 min, earlier');
    await capture('choose-time');
    await app.press(/^Save/, 'Paracetamol', '2', '4', '0', /^Now/);
    await capture('dose-no-unit');
    await app.press('mg');
    await app.page.reload();
    await app.getControl(/^Now/).waitFor();
    await capture('dose-restored');
  },

  async other(app, capture) {
    await app.press(/^Simulation/, 'Start Job', 'Job', 'Drugs');
    await capture('drugs-simulation');
    await app.press('Other drug');
    await app.getField('Name').fill('Heparin');
    await app.press('Next');
    await capture('other-drug-dose');
    await app.press(/^Now/, /^Other drug/);
    await capture('other-drug-name');
    await app.press('Close', 'Pain', 'Entonox');
    await capture('entonox-sheet');
  },

  async induction(app, capture) {
    await app.press('Start Job', 'Job', 'Interventions', 'PHEA induction');
    await app.press('8', '0', 'Next', '7', '5', 'Next', '9', '0', 'IV');
    await capture('induction-sheet');
    await app.press(
      /^Now/,
      /^Event log/,
      /^Edit PHEA induction/,
      /^Change time/,
      '5 min, earlier',
      /^Use/,
    );
    await capture('induction-move');
    await app.press('Save changes');
    await capture('induction-moved');
    await app.press('Back', 'Arrest', /^Shock/, 'Energy', '1', '5', '0');
    await capture('shock-energy');
    await app.press(/^Save/);
    await app.endJob('Hospital handover');
    await app.press('Correct', 'Drugs');
    await capture('drugs-completed');
    await app.press(/^Ketamine/);
    await capture('dose-completed');
  },
};
