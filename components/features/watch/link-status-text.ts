import type { IconName } from '@/components/primitives/display/Icon';
import type { Tone } from '@/lib/design/tokens';
import type { LinkStatus } from '@/lib/watch/protocol/watch-transport';

interface LinkStatusText {
  summary: string;
  advice: string;
  icon: IconName;
  tone: Tone;
}

export const LINK_STATUS_TEXT: Record<LinkStatus, LinkStatusText> = {
  notPaired: {
    summary: 'No watch paired',
    advice:
      'A watch is optional. Pair an Apple Watch or a Wear OS watch with your phone, then install SceneStamp on it. Tablets do not pair with watches.',
    icon: 'watch',
    tone: 'neutral',
  },
  notInstalled: {
    summary: 'SceneStamp is not on your watch',
    advice: 'Install SceneStamp on the watch, then open it there.',
    icon: 'watch-import',
    tone: 'warning',
  },
  unreachable: {
    summary: 'Out of range or asleep',
    advice:
      'Open SceneStamp on the watch near this phone. Entries wait on the watch until then, and keep the time you tapped.',
    icon: 'watch-vibrate-off',
    tone: 'warning',
  },
  connected: {
    summary: 'Connected',
    advice: 'Start a job on this phone, then stamp phases, drugs and shocks from your wrist.',
    icon: 'watch',
    tone: 'success',
  },
};
