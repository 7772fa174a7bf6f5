import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedPurchase } from '@/features/card-check/card-check-query';
import { CheckFields } from '@/features/card-check/check-fields';
import { useCheckForm } from '@/features/card-check/use-check-form';
import type { StackScreenProps } from '@/shared/routes/routes';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { CheckAnswer } from './check-answer';

export function CardCheckScreen({ route }: StackScreenProps<'CardCheck'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation('cardCheck');
  const isOnline = useIsOnline();
  const form = useCheckForm();
  const [plan, setPlan] = useState<PlannedPurchase | null>(null);
  const showForm = (): void => setPlan(null);
  // The answer reads as a second page, so Back returns to the form.
  usePreventRemove(plan !== null, showForm);

  if (plan) {
    return (
      <StackScreen
        key="answer"
        title={t('title')}
        footer={<Button variant="secondary" label={t('result.edit')} onPress={showForm} />}
      >
        <CheckAnswer
          cardId={cardId}
          plan={plan}
          merchant={plan.merchantId ? form.getValues('merchant') : undefined}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      key="form"
      title={t('title')}
      footer={
        <Button
          label={t('form.submit')}
          disabled={!isOnline}
          onPress={form.handleSubmit(setPlan)}
        />
      }
    >
      <Text tone="muted">{t('form.intro')}</Text>
      <CheckFields cardId={cardId} form={form} />
    </StackScreen>
  );
}
