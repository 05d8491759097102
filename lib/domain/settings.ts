import type { Drug, Intervention } from './catalogue';
import { DEFAULT_DRUGS, DEFAULT_INTERVENTIONS } from './default-catalogue';
import type { AtmistSection, Phase } from './job';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export interface NoteHeading {
  id: string;
  title: string;
  atmistSection: AtmistSection | null;
  isRequired: boolean;
}

/** Headings, drugs and interventions are displayed in array order. */
export interface Settings {
  theme: Theme;
  keepAwake: boolean;
  /** 0 disables the on-scene alert. */
  alertMinutes: number;
  confirmations: boolean;
  requiredTimings: Phase[];
  headings: NoteHeading[];
  drugs: Drug[];
  interventions: Intervention[];
  watchDrugCodes: string[];
}

function defineHeading(
  id: string,
  title: string,
  atmistSection: AtmistSection | null,
): NoteHeading {
  return { id, title, atmistSection, isRequired: false };
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  keepAwake: true,
  alertMinutes: 10,
  confirmations: true,
  requiredTimings: ['activation'],
  headings: [
    defineHeading('age', 'Age, sex and weight', 'A'),
    defineHeading('incident-time', 'Time of incident', 'T'),
    defineHeading('mechanism', 'Mechanism or complaint', 'M'),
    defineHeading('injuries', 'Injuries and findings', 'I'),
    defineHeading('history', 'History and allergies', 'I'),
    defineHeading('signs', 'Signs', 'S'),
    defineHeading('treatment', 'Treatment and needs on arrival', 'T2'),
    defineHeading('debrief', 'Debrief', null),
  ],
  drugs: DEFAULT_DRUGS,
  interventions: DEFAULT_INTERVENTIONS,
  watchDrugCodes: ['adrenaline-arrest', 'amiodarone', 'fentanyl', 'ketamine', 'rocuronium', 'txa'],
};
