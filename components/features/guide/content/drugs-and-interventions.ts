import type { GuideSection } from './guide-section';

export const DRUGS_AND_INTERVENTIONS_SECTION: GuideSection = {
  title: 'Drugs and interventions',
  summary: 'Doses, counts and choosing a time',
  icon: 'needle',
  tone: 'drug',
  topics: [
    {
      heading: 'Logging one',
      text: 'On Drugs or Interventions, tap a group on the left, then a button, then Now, Choose time or No time. Now is the moment you tapped the button, however long you take to type. If the app closes first, the sheet reopens as you left it.',
    },
    {
      heading: 'Groups and colours',
      text: 'Common opens first and holds the pinned drugs, which are also in their own groups. A group’s number counts what you have logged from it. A drug’s stripe is its syringe-label colour.',
    },
    {
      heading: 'Dose, unit and route',
      text: 'Type the dose on the keypad, and tap its unit to change it. A drug given in both g and mg, such as paracetamol, needs one of them tapped. More has the other routes and a detail. Dose and route are optional and are never suggested. As last copies the previous dose, unit and route.',
    },
    {
      heading: 'The total so far',
      text: 'A drug’s sheet adds up its doses for each unit and route, and never converts between units. It says “at least” if a dose is missing. A rate, such as mL/h or L/min, has no total.',
    },
    {
      heading: 'Adding a dose or energy afterwards',
      text: 'After a drug logged with no dose, or a shock, tap Dose or Energy beside Undo.',
    },
    {
      heading: 'PHEA induction',
      text: 'Type each drug’s dose, with Next between them, then tap the route and Now. The induction and each drug with a dose are saved as separate entries at one time. One Undo removes them all. If you change the induction’s time later, its drugs move with it unless you turn off Move its drugs too.',
    },
    {
      heading: 'Something that is not listed',
      text: 'Tap Other drug, or Other on Interventions, and type its name. It is named for this job only.',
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
};
