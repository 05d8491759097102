import type { ReactElement } from 'react';

import { Notice } from '@/components/primitives/feedback/Notice';
import type { EndJobWarning } from '@/lib/domain/job/end-job-checks';

export function WarningList({ warnings }: { warnings: EndJobWarning[] }): ReactElement {
  return (
    <>
      {warnings.map(({ title, message }) => (
        <Notice key={title} tone="warning" title={title} message={message} />
      ))}
    </>
  );
}
