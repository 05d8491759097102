import type { TextSharing } from '@/lib/services/text-sharing';

import { downloadBlob } from './browser-download';

export const browserTextSharing: TextSharing = {
  async shareText(title, text) {
    downloadBlob(`${title}.txt`, new Blob([text], { type: 'text/plain;charset=utf-8' }));
  },
};
