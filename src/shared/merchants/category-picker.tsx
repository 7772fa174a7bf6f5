import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, type Category } from '@/shared/theme/categories';
import { CategoryIcon } from '@/shared/ui/category-icon';
import { PickerSheet } from '@/shared/ui/picker-sheet';

interface CategoryPickerProps {
  visible: boolean;
  onClose: () => void;
  selectedCategory?: Category;
  onSelect: (category: Category) => void;
}

export function CategoryPicker({ selectedCategory, ...props }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation(['limits', 'common']);
  return (
    <PickerSheet
      title={t('scopeTypes.category')}
      options={CATEGORIES.map((category) => ({
        value: category,
        label: t(`common:categories.${category}`),
        leading: <CategoryIcon category={category} size="sm" />,
      }))}
      selectedValues={selectedCategory ? [selectedCategory] : []}
      {...props}
    />
  );
}
