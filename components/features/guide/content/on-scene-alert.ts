import type { GuideSection } from './guide-section';

export const ON_SCENE_ALERT_SECTION: GuideSection = {
  title: 'On-scene alert',
  summary: 'A sound at your interval, also when locked',
  icon: 'bell-ring',
  tone: 'warning',
  topics: [
    {
      heading: 'When it sounds',
      text: 'It sounds at every multiple of your interval after on scene, until leaving scene, hospital arrival or the end of the job. It tells you only how long you have been on scene.',
    },
    {
      heading: 'Setting the interval',
      text: 'In Settings, tap On-scene alert. Choose Off, one of the intervals shown, or Other interval for anything from 5 to 120 minutes. Play the sound lets you check the volume.',
    },
    {
      heading: 'With the app on screen',
      text: 'It plays at media volume, even in silent mode, with a vibration. The stopwatch turns amber and names the time.',
    },
    {
      heading: 'With the phone locked',
      text: 'It arrives as a notification, which shows nothing clinical. Silent mode mutes it, and so does a Focus or Do Not Disturb that allows no time-sensitive notifications or alarms. Android also shows the stopwatch in a notification.',
    },
    {
      heading: 'Allowing it',
      text: 'Before your first job, tap Allow notifications on the On-scene alert page. On Android you may also need Allow alarms. The app never asks during a job. The Start of shift card says if the alert will not sound when locked.',
    },
  ],
};
