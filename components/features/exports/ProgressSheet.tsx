import { type ReactElement, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { IconName } from '@/components/primitives/display/Icon';
import { SheetFrameContext } from '@/components/primitives/feedback/sheet-frame-context';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useSheet } from '@/hooks/use-sheet';
import type { BatchOptions } from '@/lib/stores/batch-processing';

import { JobProgress } from './JobProgress';

interface ProgressSheetProps<T> {
  title: string;
  icon: IconName;
  cancelLabel: string;
  jobCount: number;
  runTask: (options: BatchOptions) => Promise<T>;
  /** This and `onError` run after the sheet starts to close, and never for a cancelled task. */
  onDone: (result: T) => void;
  onError: (error: unknown) => void;
}

/** Runs a task over many jobs while it is open. Closing it in any way cancels the task. */
export function ProgressSheet<T>({
  title,
  icon,
  cancelLabel,
  jobCount,
  runTask,
  onDone,
  onError,
}: ProgressSheetProps<T>): ReactElement {
  const { closeSheet } = useSheet();
  const [processedCount, setProcessedCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  const frame = useContext(SheetFrameContext);

  // A stray tap on the backdrop must not cancel a long task.
  useEffect(() => frame?.setIsLocked(true), [frame]);

  const startTask = useEffectEvent((signal: AbortSignal) => {
    function finishTask(report: () => void): void {
      if (signal.aborted) return;
      closeSheet();
      report();
    }
    runTask({ signal, onProgress: setProcessedCount }).then(
      (result) => finishTask(() => onDone(result)),
      (error: unknown) => finishTask(() => onError(error)),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    abortController.current = controller;
    startTask(controller.signal);
    return () => controller.abort();
  }, []);

  function cancelTask(): void {
    abortController.current?.abort();
    closeSheet();
  }

  return (
    <SheetLayout
      title={title}
      subtitle="Keep the app open"
      icon={icon}
      footer={<Button label={cancelLabel} onPress={cancelTask} />}
    >
      <JobProgress label={title} processedCount={processedCount} jobCount={jobCount} />
    </SheetLayout>
  );
}
