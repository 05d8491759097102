import { containsAllTerms } from '@/lib/domain/text-search';

import { CLINICAL_SECTIONS } from './content/clinical-sections';
import { DEVICE_SECTIONS } from './content/device-sections';
import { GOVERNANCE_SECTIONS } from './content/governance-sections';
import type { GuideSection } from './content/guide-section';
import { JOB_SECTIONS } from './content/job-sections';
import { REPORT_SECTIONS } from './content/report-sections';

const GUIDE_SECTIONS = [
  ...JOB_SECTIONS,
  ...CLINICAL_SECTIONS,
  ...REPORT_SECTIONS,
  ...DEVICE_SECTIONS,
  ...GOVERNANCE_SECTIONS,
];

/** Returns the sections, each reduced to its topics that match all of `terms`. */
export function searchGuide(terms: string[]): GuideSection[] {
  return GUIDE_SECTIONS.map((section) => ({
    ...section,
    topics: section.topics.filter(({ heading, text }) =>
      containsAllTerms(`${section.title} ${heading} ${text}`, terms),
    ),
  })).filter(({ topics }) => topics.length > 0);
}
