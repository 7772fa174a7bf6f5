import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';

import { useAdapters } from '@/shared/platform/adapters';
import type { Category } from '@/shared/theme/categories';

import { CategoryIcon } from './category-icon';
import { CIRCLE_DIAMETERS, type CircleSize } from './icon-circle';

interface MerchantAvatarProps {
  /** An absolute URL, or a path on the API server. */
  logoUrl?: string | null;
  category: Category;
  size?: CircleSize;
  /** Set it where the logo stands alone. Beside the merchant's name it is decorative. */
  accessibilityLabel?: string;
}

/** The merchant's logo, or its category icon when the logo is missing or fails to load. */
export function MerchantAvatar({
  logoUrl,
  category,
  size = 'md',
  accessibilityLabel,
}: MerchantAvatarProps): ReactElement {
  const { apiBaseUrl } = useAdapters().config;
  // A URL and not a boolean, because virtualized lists reuse this component for other merchants.
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!logoUrl || logoUrl === failedUrl) return <CategoryIcon category={category} size={size} />;

  const diameter = CIRCLE_DIAMETERS[size];
  return (
    <Image
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityIgnoresInvertColors
      role={accessibilityLabel === undefined ? undefined : 'img'}
      source={{ uri: logoUrl.startsWith('/') ? apiBaseUrl + logoUrl : logoUrl }}
      onError={() => setFailedUrl(logoUrl)}
      className="rounded-full bg-input"
      style={{ width: diameter, height: diameter }}
    />
  );
}
