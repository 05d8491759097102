import type { GuideSection } from './guide-section';

export const SIMULATION_AND_DEBRIEF_SECTION: GuideSection = {
  title: 'Simulation and debrief',
  summary: 'Training jobs and the timeline',
  icon: 'school-outline',
  tone: 'simulation',
  topics: [
    {
      heading: 'Running a simulation',
      text: 'Switch on Simulation before you tap Start Job. Everything works as in a real job. The switch goes off again for the next job. If you set it wrongly, change it under Details in the event log, during the job or after it.',
    },
    {
      heading: 'It is always marked',
      text: 'A simulation is labelled on its screens, reports, printouts, file names and spreadsheet rows. Audit leaves simulations out, unless you switch on Simulations only.',
    },
    {
      heading: 'Timeline',
      text: 'For a debrief, open the report and tap Timeline. Like an anaesthetic chart, it draws pulse and blood pressure against time, with SpO₂ and EtCO₂, each drug’s doses, tourniquet and CPR periods, rhythms and shocks. ×3 stands for three entries close together: Zoom in separates them. List gives each entry a T+ time from activation, on scene or the arrest.',
    },
    {
      heading: 'Compare',
      text: 'In Jobs, tap Select, tick two to four jobs and tap Compare. Each column is headed by the job’s reference, and shows the time to the first of each event from activation, on scene, at patient or the arrest. A minus sign means before it, and “by” that an entry with no time may have been earlier. It ranks and judges nothing.',
    },
    {
      heading: 'Debrief notes',
      text: 'The Debrief heading in Notes is not mapped to ATMIST unless you map it, so it appears in the full report and not in the handover.',
    },
  ],
};
