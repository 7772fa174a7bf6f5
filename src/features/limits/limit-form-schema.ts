import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema } from '@/shared/format/input-schemas';
import { i18n } from '@/shared/i18n/i18n';

import type { LimitTerms } from './limit-queries';
import type { LimitScope } from './limit-scope';

const MIN_LIMIT_CENTS = 100;
export const MAX_LIMIT_CENTS = 10_000_000;

export const SCOPE_TYPES = ['category', 'merchant'] as const;
export const LIMIT_PERIODS = ['perTxn', 'daily', 'monthly'] as const;

export const limitAmountSchema = createAmountSchema(MIN_LIMIT_CENTS, MAX_LIMIT_CENTS);

export function toScopeTerms({
  category,
  merchant,
}: LimitScope): Pick<LimitTerms, 'scopeType' | 'scopeValue'> {
  return merchant
    ? { scopeType: 'merchant', scopeValue: merchant.id }
    : { scopeType: 'category', scopeValue: category };
}

export const limitFormSchema = z
  .object({
    scope: z.custom<LimitScope | null>().transform((scope, context) => {
      if (scope) return toScopeTerms(scope);
      context.addIssue({ code: 'custom', message: i18n.t('limits:form.scopeRequired') });
      return z.NEVER;
    }),
    amount: limitAmountSchema,
    period: z.enum(LIMIT_PERIODS),
  })
  .transform(({ scope, amount, period }): LimitTerms => ({
    ...scope,
    amountCents: amount,
    period,
  }));

export type LimitFormValues = z.input<typeof limitFormSchema>;
export type LimitForm = UseFormReturn<LimitFormValues, unknown, LimitTerms>;
