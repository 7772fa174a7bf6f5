import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLinkFields, CardLinkFooter } from '@/features/cards/card-link-form';
import { useCardLinkForm } from '@/features/cards/use-card-link-form';
import type { StackScreenProps } from '@/shared/routes/routes';
import { StackScreen } from '@/shared/ui/screen';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';

export function CardLinkScreen({ navigation }: StackScreenProps<'CardLink'>): ReactElement {
  const { t } = useTranslation('cards');
  const state = useCardLinkForm();
  const { discardSheet, disableGuard } = useDiscardGuard(state.form.formState.isDirty);

  function returnToCards(): void {
    disableGuard();
    navigation.popTo('Tabs', { screen: 'Cards' });
  }

  return (
    <StackScreen footer={<CardLinkFooter state={state} onLinked={returnToCards} />}>
      <CardLinkFields title={t('link.title')} state={state} onLinked={returnToCards} />
      {discardSheet}
    </StackScreen>
  );
}
