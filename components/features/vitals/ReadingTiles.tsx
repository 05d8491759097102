import { type ReactElement, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { MIN_TARGET_SIZE } from '@/lib/design/tokens';
import { joinParts } from '@/lib/domain/text/text-format';
import { isPupilField, PUPIL_REACTION_FIELDS } from '@/lib/domain/vitals/vitals';
import type { VitalsInput } from '@/lib/domain/vitals/vitals-input';

import {
  getPhonePage,
  PAGE_ROWS,
  type PageTile,
  type ReadingPage,
  SECOND_PAGE_FIELDS,
} from './reading-pages';
import { ReadingTile } from './ReadingTile';
import type { VitalsFormControls } from './use-vitals-form';
import { PupilReactionOptions } from './VitalsOptionRows';

const ROW_PITCH = MIN_TARGET_SIZE + 4;

function countSecondPageReadings(input: VitalsInput): number {
  return SECOND_PAGE_FIELDS.filter(
    (field) => input[field] || (isPupilField(field) && input[PUPIL_REACTION_FIELDS[field]]),
  ).length;
}

function PageToggle({ form, page }: { form: VitalsFormControls; page: ReadingPage }): ReactElement {
  const readingCount = useWatch({ control: form.control, compute: countSecondPageReadings });
  const isFirstPage = page === 'first';
  const label = isFirstPage ? 'Glucose, pain, pupils' : 'Main readings';
  const caption = isFirstPage && readingCount > 0 && `${readingCount} entered`;
  return (
    <PressTarget
      label={joinParts([label, caption], ', ')}
      haptic="selection"
      className="flex-1 items-center justify-center rounded-xl border border-border bg-card px-2"
      onPress={() => (isFirstPage ? form.focusField('glucoseMmolL') : form.focusFirstPage())}
    >
      {!isFirstPage && <Icon name="arrow-u-left-top" size={20} />}
      <Text
        maxFontSizeMultiplier={1}
        className="text-center text-sm font-semibold leading-[18px] tracking-[-0.4px]"
      >
        {label}
      </Text>
      {caption && (
        <Text color="success" maxFontSizeMultiplier={1} className="text-xs font-semibold">
          {caption}
        </Text>
      )}
    </PressTarget>
  );
}

interface ReadingTilesProps {
  form: VitalsFormControls;
  hasOnePage: boolean;
  /** False where the keypad is not displayed. */
  hasCursor: boolean;
}

/** Shrinks and scrolls where the keypad leaves too little room, keeping the cursor's row in view. */
export function ReadingTiles({ form, hasOnePage, hasCursor }: ReadingTilesProps): ReactElement {
  const { viewStore } = form;
  const phonePage = useStore(viewStore, ({ cursor }) =>
    hasCursor ? getPhonePage(cursor.field) : 'first',
  );
  const page = hasOnePage ? 'all' : phonePage;
  const rows = PAGE_ROWS[page];
  const rowIndex = useStore(viewStore, ({ cursor }) =>
    rows.findIndex((row) => row.includes(cursor.field)),
  );
  const scrollView = useRef<ScrollView>(null);
  const scrollY = Math.max(rowIndex - 1, 0) * ROW_PITCH;

  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollY, animated: false });
  }, [scrollY]);

  function renderTile(tile: PageTile, index: number): ReactElement {
    if (tile === null)
      return <View key={index} className="flex-1 border border-transparent px-2" />;
    if (tile === 'pageToggle') return <PageToggle key={tile} form={form} page={page} />;
    return <ReadingTile key={tile} form={form} field={tile} hasCursor={hasCursor} />;
  }

  return (
    <ScrollArea
      ref={scrollView}
      role="radiogroup"
      aria-label="Reading to type"
      bounces={false}
      className="shrink"
      contentContainerClassName="gap-1"
      onLayout={() => scrollView.current?.scrollTo({ y: scrollY, animated: false })}
    >
      {rows.map((row) => (
        <View key={row[0]} className="flex-row gap-1">
          {row.map(renderTile)}
          {row[0] && isPupilField(row[0]) && <PupilReactionOptions form={form} field={row[0]} />}
        </View>
      ))}
    </ScrollArea>
  );
}
