import type { GuideSection } from './guide-section';

export const VITALS_AND_NEWS2_SECTION: GuideSection = {
  title: 'Vitals and NEWS2',
  summary: 'Readings, the score and its limits',
  icon: 'heart-pulse',
  topics: [
    {
      heading: 'New vitals',
      text: 'Type a reading, then tap Next or the reading you want: the cursor never moves by itself. Choose Air or Oxygen and the ACVPU level, then Save. A partial set saves. The time is when you opened the form; tap it to change it. If you close the form or the app, Continue vitals brings back what you typed.',
    },
    {
      heading: 'GCS, capnography, glucose, pain and pupils',
      text: 'These are optional. Type GCS as three keys: eyes, verbal, motor. E1 V2 M3 is 6. With a tube, use T for verbal: E1 VT M1 reads 2T and has no total. Tap Glucose, pain, pupils for the rest.',
    },
    {
      heading: 'Unrecordable',
      text: 'If you tried and got no value, tap Unrecordable. Reports say so, which is different from not taken. It gives no points, so there is no score, and the reason is named. Type a value or tap the delete key to clear it.',
    },
    {
      heading: 'Accepted ranges',
      text: 'Respiratory rate 0–80, SpO₂ 50–100, pulse 0–300, systolic 30–300, diastolic 10–250 and below the systolic, temperature 25.0–45.0 °C, EtCO₂ 0–20.0 kPa, glucose 0.5–50.0 mmol/L, pain 0–10 and pupils 1–9 mm.',
    },
    {
      heading: 'The score',
      text: 'NEWS2 adds the Royal College of Physicians’ points for respiratory rate, SpO₂, air or oxygen, systolic pressure, pulse, consciousness and temperature. Tap a set to see each reading’s points. Without all seven there is no score, and the missing ones are named.',
    },
    {
      heading: 'The bands',
      text: 'Red is 7 or more, and orange is 5 or 6. Below that, amber means that one reading scores 3, and green that none does. A reading that scores 3 is flagged at any total.',
    },
    {
      heading: 'Scale 2',
      text: 'Scale 2 is the SpO₂ scale for patients at risk of hypercapnic respiratory failure. Choosing it is your decision. It is off in each new job, carries over to the next set in the same job, also when you choose it by editing a set, and is named in reports.',
    },
    {
      heading: 'Under 16 or pregnant',
      text: 'NEWS2 is an adult score, and is not for under-16s or in pregnancy. Switch on Under 16 or pregnant on the vitals form, and the whole job reads “NEWS2 not applicable”, on screen and in exports. You can change it later.',
    },
    {
      heading: 'Limits of NEWS2',
      text: 'The app does not know the patient’s age, and scores whatever you enter. A score is not a diagnosis, and a low score does not rule out serious illness or injury.',
    },
    {
      heading: 'Earlier sets',
      text: 'Each set is a column, with the latest on the right. Tap one to edit or remove it, or to switch off Include in handover; it stays in the full report. With two or more sets, Trends draws them against time.',
    },
  ],
};
