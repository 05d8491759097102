import type { IconName } from '@/components/primitives/display/Icon';
import type { Tone } from '@/lib/design/tokens';
import type { EventCategory } from '@/lib/domain/catalogue/event-details';
import type { Entry, Timing } from '@/lib/domain/job/entry';
import type { Outcome } from '@/lib/domain/job/job';

export const PHASE_ICONS: Record<Timing, IconName> = {
  incident: 'alert-octagon',
  emergencyCall: 'phone-ring',
  activation: 'radio-handheld',
  mobile: 'car-emergency',
  onScene: 'map-marker',
  atPatient: 'account-injury',
  leavingScene: 'ambulance',
  hospitalArrival: 'hospital-building',
};

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  handover: 'hospital-building',
  notConveyed: 'home-heart',
  standDown: 'cancel',
  lifeExtinct: 'heart-off',
};

export const CATEGORY_APPEARANCE: Record<EventCategory, { icon: IconName; tone: Tone }> = {
  drug: { icon: 'needle', tone: 'drug' },
  intervention: { icon: 'medical-bag', tone: 'intervention' },
  arrest: { icon: 'heart-flash', tone: 'danger' },
  marker: { icon: 'flag', tone: 'warning' },
};

export function getEntryTone(entry: Entry): Tone {
  switch (entry.kind) {
    case 'phase':
      return 'success';
    case 'event':
      return CATEGORY_APPEARANCE[entry.category].tone;
    case 'vitals':
      return 'neutral';
    case 'initialEvent':
      return 'danger';
  }
}
