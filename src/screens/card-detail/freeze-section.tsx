import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '@/features/cards/card-queries';
import { FreezeProblemNotice } from '@/features/cards/freeze-problem-notice';
import { FreezeSheet } from '@/features/cards/freeze-sheet';
import { RecurringPolicy } from '@/features/cards/recurring-policy';
import { useFreezeControl } from '@/features/cards/use-freeze-control';
import { useUpcomingCharges } from '@/features/recurring/upcoming-charges';
import { IconCircle } from '@/shared/ui/icon-circle';
import { RowGroup } from '@/shared/ui/surface';
import { SwitchRow } from '@/shared/ui/switch';

export function FreezeSection({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation('cards');
  const freezeControl = useFreezeControl(card);
  const upcomingCharges = useUpcomingCharges(card.id);
  const isFrozen = card.status === 'frozen';
  const description = t(isFrozen ? 'freeze.frozenDescription' : 'freeze.activeDescription');

  return (
    <>
      <FreezeProblemNotice card={card} freezeControl={freezeControl} />
      <RowGroup>
        <SwitchRow
          {...freezeControl.switchProps}
          tone="frozen"
          leading={<IconCircle icon="snow" tone="frozen" />}
          title={t('freeze.title')}
          subtitle={freezeControl.isSaving ? t('freeze.saving') : description}
        />
        {isFrozen ? <RecurringPolicy card={card} upcomingCharges={upcomingCharges} /> : null}
      </RowGroup>
      <FreezeSheet card={card} freezeControl={freezeControl} upcomingCharges={upcomingCharges} />
    </>
  );
}
