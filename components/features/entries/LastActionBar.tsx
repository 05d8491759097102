import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text, type TextProps } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import type { ColorToken } from '@/lib/design/tokens';
import { type ActionText, describeLastAction } from '@/lib/domain/job/action-format';

import { getEntryTone } from '../job/appearance';
import { AddAmountButton } from './AddAmountButton';
import { formatSaveState } from './SaveStatus';
import { UndoButton } from './UndoButton';
import { useHasSaveFailed, useSaveState } from './use-save-state';

// The bar's height is fixed, so that no button below it moves. Longer text is set smaller.
const MAX_LARGE_TITLE_LENGTH = 30;
const MAX_LARGE_DETAIL_LENGTH = 26;

const VARIANT_CLASSES = {
  card: 'h-[66px] flex-row overflow-hidden rounded-xl border border-border bg-card',
  strip: 'h-16 flex-row bg-neutral-fill',
};

interface LastActionProps {
  jobId: string;
  /** Hides the actions that were performed before the job had this many corrections. */
  firstCorrectionIndex?: number;
}

interface LastActionBarProps extends LastActionProps {
  /** A `strip` spans the width of a header. */
  variant?: keyof typeof VARIANT_CLASSES;
}

function getStatusIcon(action: ActionText, hasFailed: boolean): [IconName, ColorToken] {
  if (hasFailed) return ['alert-circle', 'danger'];
  if (action.isWarning) return ['alert', 'warning'];
  return ['check-circle', action.entry ? getEntryTone(action.entry) : 'muted'];
}

/** Tells a screen reader what a tap did, because its focus stays on the button. */
function useAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}

interface StatusTextProps extends TextProps {
  jobId: string;
  detail: string;
}

/** A component of its own, so that the end of a write renders only this text. */
function StatusText({ jobId, detail, ...textProps }: StatusTextProps): ReactElement {
  return <Text {...textProps}>{formatSaveState(useSaveState(jobId, 'actions'), detail)}</Text>;
}

function LastAction({ jobId, firstCorrectionIndex }: LastActionProps): ReactElement {
  const action = useJobSelector(jobId, (job) => describeLastAction(job, firstCorrectionIndex));
  const hasFailed = useHasSaveFailed(jobId);
  const navigator = useNavigator();
  const { title, detail, isWarning } = action;
  useAnnouncement(`${title}, ${detail}`);

  const [iconName, iconColor] = getStatusIcon(action, hasFailed);
  const isAlert = hasFailed || isWarning;
  const isLarge =
    title.length <= MAX_LARGE_TITLE_LENGTH && detail.length <= MAX_LARGE_DETAIL_LENGTH;
  return (
    <PressTarget
      label={`Event log. ${title}, ${hasFailed ? formatSaveState('failed', detail) : detail}`}
      className={`flex-1 flex-row items-center gap-2.5 pl-4 ${hasFailed ? 'bg-danger-fill' : ''}`}
      onPress={() => navigator.navigate('EventLog', { jobId, entryId: action.entry?.id })}
    >
      <Icon name={iconName} color={iconColor} size={20} />
      <View className="flex-1">
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={isLarge ? 1.1 : 1}
          className={
            isLarge ? 'font-semibold leading-[19px]' : 'text-sm font-semibold leading-[17px]'
          }
        >
          {title}
        </Text>
        <StatusText
          jobId={jobId}
          detail={detail}
          isTabular
          numberOfLines={2}
          maxFontSizeMultiplier={isLarge ? 1.1 : 1}
          color={isAlert ? iconColor : 'muted'}
          className={`text-xs leading-[15px] ${isAlert ? 'font-bold' : ''}`}
        />
      </View>
    </PressTarget>
  );
}

export function LastActionBar({ variant = 'card', ...props }: LastActionBarProps): ReactElement {
  return (
    <View testID="last-action-bar" className={VARIANT_CLASSES[variant]}>
      <LastAction {...props} />
      <AddAmountButton {...props} />
      <UndoButton {...props} />
    </View>
  );
}
