import type { ReactElement } from 'react';

import { categoryStyles, type Category } from '@/shared/theme/categories';
import { useTheme } from '@/shared/theme/use-theme';

import { IconCircle, type CircleSize } from './icon-circle';

interface CategoryIconProps {
  category: Category;
  size?: CircleSize;
}

export function CategoryIcon({ category, size }: CategoryIconProps): ReactElement {
  const { getCategoryColor } = useTheme();
  return (
    <IconCircle
      icon={categoryStyles[category].icon}
      color={getCategoryColor(category)}
      size={size}
    />
  );
}
