import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CalendarDate } from '@/shared/format/calendar-date';
import { createAmountSchema } from '@/shared/format/input-schemas';
import { useFormatters } from '@/shared/format/use-formatters';
import type { KnownMerchant } from '@/shared/merchants/merchant-picker';
import type { Category } from '@/shared/theme/categories';

import type { PlannedPurchase } from './card-check-query';

const MAX_PLANNED_CENTS = 100_000_000;

export interface CheckFormValues {
  amount: string;
  scopeType: 'category' | 'merchant';
  category?: Category;
  merchant?: KnownMerchant;
  channel: PlannedPurchase['channel'];
  destination?: string;
  date: CalendarDate;
}

export type CheckForm = UseFormReturn<CheckFormValues, unknown, PlannedPurchase>;

function createCheckSchema(
  t: TFunction<'cardCheck'>,
): z.ZodType<PlannedPurchase, z.ZodTypeDef, CheckFormValues> {
  return z
    .object({
      amount: createAmountSchema(1, MAX_PLANNED_CENTS),
      scopeType: z.enum(['category', 'merchant']),
      category: z.custom<Category>().optional(),
      merchant: z.custom<KnownMerchant>().optional(),
      channel: z.custom<PlannedPurchase['channel']>(),
      destination: z.string().optional(),
      date: z.string(),
    })
    .superRefine((values, context) => {
      const { scopeType } = values;
      if (values[scopeType] === undefined) {
        context.addIssue({
          code: 'custom',
          path: [scopeType],
          message: t(`form.choose.${scopeType}`),
        });
      }
    })
    .transform(({ amount, scopeType, category, merchant, ...rest }) => ({
      ...rest,
      ...(scopeType === 'category' ? { category } : { merchantId: merchant?.id }),
      amountCents: amount,
      isRecurring: false,
    }));
}

export function useCheckForm(): CheckForm {
  const { t } = useTranslation('cardCheck');
  const { getToday } = useFormatters();
  return useForm<CheckFormValues, unknown, PlannedPurchase>({
    resolver: zodResolver(createCheckSchema(t)),
    defaultValues: { amount: '', scopeType: 'category', channel: 'inPerson', date: getToday() },
  });
}
