import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import { canShowDuringJob } from '@/lib/domain/catalogue/catalogue-updates';

import { CATEGORY_APPEARANCE } from '../job/appearance';

interface ItemSheetLayoutProps {
  category: CatalogueItem['category'];
  /** Absent when adding. */
  item: CatalogueItem | undefined;
  isLocked: boolean;
  hasUnsavedInput: boolean;
  onSubmit: (visibility: Pick<CatalogueItem, 'isHidden'>) => void;
  children: ReactNode;
}

export function ItemSheetLayout({
  category,
  item,
  isLocked,
  hasUnsavedInput,
  onSubmit,
  children,
}: ItemSheetLayoutProps): ReactElement {
  const isHidden = item?.isHidden ?? false;
  const isJobActive = useActiveJobId() !== null;
  const mustStayHidden = useSettings(
    (settings) => isJobActive && item?.isHidden === true && !canShowDuringJob(settings, item),
  );
  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE[category]}
      title={item?.label ?? `New ${category}`}
      subtitle={isLocked ? 'Unit only for now' : undefined}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <View className="flex-row gap-2">
          {item && !isLocked && !mustStayHidden && (
            <Button
              label={isHidden ? 'Show' : 'Hide'}
              icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
              className="flex-1"
              onPress={() => onSubmit({ isHidden: !isHidden })}
            />
          )}
          <Button
            label="Save"
            variant="primary"
            className="flex-1"
            onPress={() => onSubmit({ isHidden })}
          />
        </View>
      }
    >
      {mustStayHidden && (
        <Notice
          tone="warning"
          icon="lock-outline"
          title="Show it when the job has ended"
          message="It would move the buttons on Arrest. To log it now, tap Other drug and type its name."
        />
      )}
      {children}
    </SheetLayout>
  );
}
