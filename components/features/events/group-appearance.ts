import type { IconName } from '@/components/primitives/display/Icon';
import type { GroupName } from '@/lib/domain/catalogue/catalogue-groups';

/** Each label is one word, to fit the rail. */
export const GROUP_APPEARANCE: Record<GroupName, { label: string; icon: IconName }> = {
  Common: { label: 'Common', icon: 'star' },
  Pain: { label: 'Pain', icon: 'emoticon-sad-outline' },
  PHEA: { label: 'PHEA', icon: 'sleep' },
  Cardiac: { label: 'Cardiac', icon: 'heart-pulse' },
  Trauma: { label: 'Trauma', icon: 'water' },
  Medical: { label: 'Medical', icon: 'pill' },
  'Airway and PHEA': { label: 'Airway', icon: 'account-voice' },
  Breathing: { label: 'Breathing', icon: 'lungs' },
  Circulation: { label: 'Circulation', icon: 'heart-outline' },
  'Blood products': { label: 'Blood', icon: 'blood-bag' },
  Fractures: { label: 'Fractures', icon: 'bone' },
  Other: { label: 'Other', icon: 'dots-horizontal' },
};
