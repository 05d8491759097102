import type { IconName } from '@/components/primitives/display/Icon';
import type { Tone } from '@/lib/design/tokens';

interface GuideTopic {
  heading: string;
  text: string;
}

export interface GuideSection {
  title: string;
  summary: string;
  icon: IconName;
  tone?: Tone;
  topics: GuideTopic[];
}
