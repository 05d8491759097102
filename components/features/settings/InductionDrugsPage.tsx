import type { ReactElement } from 'react';

import { PageIntro } from '@/components/primitives/display/PageIntro';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { MAX_INDUCTION_DRUG_COUNT } from '@/lib/domain/settings/settings';

import { DrugChecklist } from '../events/DrugChecklist';

export function InductionDrugsPage(): ReactElement {
  return (
    <ScrollColumn className="pt-0">
      <PageIntro>
        PHEA induction asks for a dose of each of these, in the order you tick them.
      </PageIntro>
      <DrugChecklist
        setting="inductionDrugCodes"
        maxCount={MAX_INDUCTION_DRUG_COUNT}
        limitTitle={`The induction holds ${MAX_INDUCTION_DRUG_COUNT} drugs`}
      />
    </ScrollColumn>
  );
}
