import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { PHASES } from '@/lib/domain/job/entry';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { setTimingRequired } from '@/lib/domain/settings/settings-updates';

import { PHASE_ICONS } from '../job/appearance';

export function RequiredTimingsPage(): ReactElement {
  const requiredTimings = useSettings((settings) => settings.requiredTimings);
  const updateSettings = useUpdateSettings();
  return (
    <ScrollColumn className="pt-0">
      <PageIntro>
        End job lists any of these that are missing, and asks before it ends the job.
      </PageIntro>
      <Card>
        {PHASES.map((phase) => (
          <SwitchRow
            key={phase}
            title={PHASE_LABELS[phase]}
            icon={PHASE_ICONS[phase]}
            isOn={requiredTimings.includes(phase)}
            onChange={(isRequired) =>
              updateSettings((settings) => setTimingRequired(settings, phase, isRequired))
            }
          />
        ))}
      </Card>
    </ScrollColumn>
  );
}
