import { registerMessageTask, wearLink } from '@/modules/wear-link';

import { type BackgroundServices, updateAlertsFromMessages } from './background-alerts';

export function registerWatchTask(services: BackgroundServices): void {
  registerMessageTask(async () =>
    updateAlertsFromMessages(await wearLink.peekMessages(), services),
  );
}
