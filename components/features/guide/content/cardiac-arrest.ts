import { ARREST_FIGURE_DEFINITIONS } from '@/lib/domain/arrest/arrest-times';

import type { GuideSection } from './guide-section';

export const CARDIAC_ARREST_SECTION: GuideSection = {
  title: 'Cardiac arrest',
  summary: 'One-tap events, no-flow, low-flow and down time',
  keywords: ['calculated', 'definition'],
  icon: 'heart-flash',
  tone: 'danger',
  topics: [
    {
      heading: 'Straight to Arrest',
      text: 'With no job running, Cardiac arrest on the Dashboard starts a job, stamps At patient and opens Arrest. Shock and the drug buttons then show their count and the time since the last one.',
    },
    {
      heading: 'One tap',
      text: 'Shock, ROSC, CPR start, Mech. CPR on and off (mechanical CPR), Re-arrest, TOR, the rhythms and the arrest drugs log the time at once. Hold a button to choose a time or add a dose. More drugs has the other arrest drugs. If TOR asks you to confirm, it keeps the time of your first tap.',
    },
    {
      heading: 'Initial events',
      text: 'Record the time of arrest, whether it was witnessed, bystander CPR and bystander AED. If it was not witnessed, figures measured from the arrest are labelled “from time found”. Bystander CPR timed after crew CPR, ROSC or TOR makes no-flow read “Check times”.',
    },
    {
      heading: 'No-flow',
      text: ARREST_FIGURE_DEFINITIONS.noFlow,
    },
    {
      heading: 'Low-flow',
      text: `${ARREST_FIGURE_DEFINITIONS.lowFlow} Mechanical CPR off and a sinus rhythm do not end a period.`,
    },
    {
      heading: 'Down time',
      text: `${ARREST_FIGURE_DEFINITIONS.downTime} Services define it differently, so the full report prints each definition.`,
    },
    {
      heading: 'Total time in arrest',
      text: `${ARREST_FIGURE_DEFINITIONS.totalInArrest} It appears once CPR starts for a second time.`,
    },
    {
      heading: 'An example',
      text: 'Arrest at 10:00, bystander CPR at 10:04 and ROSC at 10:30 give no-flow 4:00, low-flow 26:00 and down time 30:00. Tap any figure to see the times behind it.',
    },
    {
      heading: 'When a figure is missing',
      text: 'An open figure is labelled “running”. It becomes a dash if there is no ROSC or TOR by hospital arrival or the end of the job, or if it depends on an entry with no time.',
    },
  ],
};
