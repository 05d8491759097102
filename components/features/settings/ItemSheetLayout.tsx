import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';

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
  return (
    <SheetLayout
      {...CATEGORY_APPEARANCE[category]}
      title={item?.label ?? `New ${category}`}
      subtitle={isLocked ? 'Unit only, during a job' : undefined}
      hasUnsavedInput={hasUnsavedInput}
      footer={
        <View className="flex-row gap-2">
          {item && !isLocked && (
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
      {children}
    </SheetLayout>
  );
}
