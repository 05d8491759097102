import type { GuideSection } from './guide-section';

export const VITALS_AND_NEWS2_SECTION: GuideSection = {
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
};
