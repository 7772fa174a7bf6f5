import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLinkFields, CardLinkFooter } from '@/features/cards/card-link-form';
import { useCardLinkForm } from '@/features/cards/use-card-link-form';
import { TabScreen } from '@/shared/ui/screen';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Wordmark } from '@/shared/ui/wordmark';

/** Card link in place of the Cards tab, so that Settings and sign-out stay reachable. */
export function FirstCardLink(): ReactElement {
  const { t } = useTranslation('cards');
  const state = useCardLinkForm();
  return (
    <TabScreen
      title={<Wordmark />}
      actions={<SupportCallButton iconOnly />}
      footer={<CardLinkFooter state={state} />}
    >
      <CardLinkFields title={t('link.firstTitle')} state={state} />
    </TabScreen>
  );
}
