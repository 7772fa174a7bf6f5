import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KnownMerchant } from '@/shared/merchants/merchant-picker';
import type { Category } from '@/shared/theme/categories';
import type { CircleSize } from '@/shared/ui/icon-circle';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';

import type { SpendLimit } from './limit-queries';

/** What a limit applies to: one merchant if `merchant` is set, otherwise the whole category. */
export interface LimitScope {
  category: Category;
  merchant?: KnownMerchant;
}

export function getLimitScope({ merchant, scopeValue }: SpendLimit): LimitScope {
  // Without a merchant, the server has validated `scopeValue` as a category.
  return merchant
    ? { category: merchant.category, merchant }
    : { category: scopeValue as Category };
}

export function useScopeName(): (scope: LimitScope) => string {
  const { t } = useTranslation();
  return ({ category, merchant }) => merchant?.name ?? t(`categories.${category}`);
}

export function ScopeIcon({ scope, size }: { scope: LimitScope; size?: CircleSize }): ReactElement {
  return <MerchantAvatar logoUrl={scope.merchant?.logoUrl} category={scope.category} size={size} />;
}
