import type { IconName } from '@/components/primitives/display/Icon';
import type { Tone } from '@/lib/design/tokens';

interface GuideTopic {
  heading: string;
  text: string;
}

export interface GuideSection {
  title: string;
  summary: string;
  /** Other words that a search treats as part of the title. */
  keywords?: string[];
  icon: IconName;
  tone?: Tone;
  topics: GuideTopic[];
}
