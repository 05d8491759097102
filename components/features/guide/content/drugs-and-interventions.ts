import type { GuideSection } from './guide-section';

export const DRUGS_AND_INTERVENTIONS_SECTION: GuideSection = {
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
};
