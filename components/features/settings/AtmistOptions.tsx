import type { ReactElement } from 'react';

import type { IconName } from '@/components/primitives/display/Icon';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ATMIST_LABELS } from '@/lib/domain/job/labels';
import { ATMIST_SECTIONS, type AtmistSection } from '@/lib/domain/job/note-entry';

const LETTER_ICONS: Record<AtmistSection, IconName> = {
  A: 'alpha-a-box',
  T: 'alpha-t-box',
  M: 'alpha-m-box',
  I: 'alpha-i-box',
  S: 'alpha-s-box',
  T2: 'alpha-t-box',
};

export function getAtmistIcon(section: AtmistSection | null): IconName {
  return section ? LETTER_ICONS[section] : 'minus-box-outline';
}

export function formatAtmistMapping(section: AtmistSection | null): string {
  return section ? `Handover: ${ATMIST_LABELS[section]}` : 'Full report only';
}

const OPTIONS: Option<AtmistSection | null>[] = [...ATMIST_SECTIONS, null].map((section) => ({
  value: section,
  label: section ? ATMIST_LABELS[section] : 'None',
  icon: getAtmistIcon(section),
}));

interface AtmistOptionsProps {
  value: AtmistSection | null;
  onSelect: (section: AtmistSection | null) => void;
}

export function AtmistOptions(props: AtmistOptionsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <OptionGroup
      label="ATMIST section"
      options={OPTIONS}
      columnCount={hasLargeText ? 2 : 3}
      {...props}
    />
  );
}
