import { ARREST_FIGURE_DEFINITIONS } from '@/lib/domain/arrest-times';

import type { GuideSection } from './guide-section';

export const CLINICAL_SECTIONS: GuideSection[] = [
  {
    title: 'Drugs and interventions',
    summary: 'Doses, counts and choosing a time',
    icon: 'needle',
    tone: 'drug',
    topics: [
      {
        heading: 'Logging one',
        text: 'Tap its button on Drugs or Interventions, then Now, Choose time or No time. Now is the moment you tapped the button, however long you take to type.',
      },
      {
        heading: 'Dose, unit and route',
        text: 'Dose and route are optional, and are never suggested or carried over. Tap the unit beside the dose to change it. A dose such as 1,000 is refused, because it could mean 1 or 1000. An intervention has an optional detail instead.',
      },
      {
        heading: 'Choose time',
        text: 'Go back 1, 2, 5 or 10 minutes with a tap, or pick the hour and minute. The nearest such time is used, so 23:58 picked at 00:06 is yesterday. Day before and Day after change the day.',
      },
      {
        heading: 'No time',
        text: 'The entry still counts, is listed last and is labelled “No time”. You can give it a time later in the event log.',
      },
      {
        heading: 'Counts',
        text: 'A used button shows its count and how long ago it was last timed. A drug has one count whether you tap it on Drugs, on Arrest or on the watch. Adrenaline bolus, IM, infusion and arrest are counted separately.',
      },
      {
        heading: 'Check the list against your formulary',
        text: 'The drugs and units supplied have had no clinical review. Before use, your service must check them against its own formulary, and change them in Settings, under Drugs and interventions.',
      },
    ],
  },
  {
    title: 'Cardiac arrest',
    summary: 'One-tap events, no-flow, low-flow and down time',
    icon: 'heart-flash',
    tone: 'danger',
    topics: [
      {
        heading: 'One tap',
        text: 'Shock, ROSC, CPR start, Mech. CPR on and off (mechanical CPR), Re-arrest, TOR, the rhythms and the arrest drugs log the time at once. Hold a button to choose a time or add a dose. More drugs has the other arrest drugs. If TOR asks you to confirm, it keeps the time of your first tap.',
      },
      {
        heading: 'Initial events',
        text: 'Record the time of arrest, whether it was witnessed, bystander CPR and bystander AED. If it was not witnessed, figures measured from the arrest are labelled “from time found”.',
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
        text: `${ARREST_FIGURE_DEFINITIONS.totalInArrest} It appears after a re-arrest.`,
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
  },
  {
    title: 'Vitals and NEWS2',
    summary: 'Readings, the score and its limits',
    icon: 'heart-pulse',
    topics: [
      {
        heading: 'New vitals',
        text: 'Type the readings on the keypad, choose Air or Oxygen and the ACVPU level, then Save. A partial set saves. The time is when you opened the form; tap it to change it. If you close the form, Continue vitals brings it back, unless the app has been closed.',
      },
      {
        heading: 'Accepted ranges',
        text: 'Respiratory rate 0–80, SpO₂ 50–100, pulse 0–300, systolic 30–300, diastolic 10–250 and below the systolic, and temperature 25.0–45.0 °C.',
      },
      {
        heading: 'The score',
        text: 'NEWS2 adds the Royal College of Physicians’ points for respiratory rate, SpO₂, air or oxygen, systolic pressure, pulse, consciousness and temperature. Each reading shows its points. Without all seven there is no score, and the missing ones are named.',
      },
      {
        heading: 'The bands',
        text: 'Red is 7 or more, and orange is 5 or 6. Below that, amber means that one reading scores 3, and green that none does. A reading that scores 3 is flagged at any total.',
      },
      {
        heading: 'Scale 2',
        text: 'Scale 2 is the SpO₂ scale for patients at risk of hypercapnic respiratory failure. Choosing it is your decision. It is off in each new job, carries over to the next set in the same job, and is named in reports.',
      },
      {
        heading: 'Limits of NEWS2',
        text: 'NEWS2 is not for under-16s or in pregnancy. The app does not know the patient’s age, and scores whatever you enter. A score is not a diagnosis, and a low score does not rule out serious illness or injury.',
      },
      {
        heading: 'Earlier sets',
        text: 'Tap a set to edit or remove it. With two or more, Trends draws them against time. Switch off Include in handover to leave a set out of the handover; it stays in the full report.',
      },
    ],
  },
  {
    title: 'Notes and handover',
    summary: 'Your headings and the ATMIST preview',
    icon: 'note-text-outline',
    topics: [
      {
        heading: 'Writing notes',
        text: 'Notes has one field for each of your headings, and saves as you type. A field holds 10,000 characters. Leave out names and other identifiers.',
      },
      {
        heading: 'Handover',
        text: 'Tap Handover on Notes for an ATMIST summary to read aloud: Age, Time, Mechanism, Injuries, Signs and Treatment. It also opens when you end a job as Hospital handover.',
      },
      {
        heading: 'What goes where',
        text: 'Each note goes to the section that its heading is mapped to. Vitals are added to Signs. Drugs, interventions, arrest events and arrest figures are added to Treatment, in time order. An empty section reads “Not recorded”.',
      },
      {
        heading: 'What is left out',
        text: 'Markers, corrections and notes under an unmapped heading, such as Debrief, are in the full report but not the handover.',
      },
    ],
  },
];
