import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Surface } from '@/shared/ui/surface';

import { type Alert, useAlertSummary } from './alert-queries';
import { useAlertDescription } from './use-alert-description';

/** The newest "Was this you?" that has no answer yet, if there is one. */
export function PinnedAlert(): ReactElement | null {
  const alert = useAlertSummary().data?.pinnedAlert;
  return alert ? <PinnedAlertRow alert={alert} /> : null;
}

function PinnedAlertRow({ alert }: { alert: Alert }): ReactElement {
  const navigation = useNavigation();
  const { icon, tone, title, summary } = useAlertDescription(alert);
  const city = alert.transaction?.channel === 'online' ? null : alert.transaction?.city;
  return (
    <Surface tone="warning">
      <ListRow
        title={title}
        subtitle={city ? `${summary}, ${city}` : summary}
        leading={<IconCircle icon={icon} tone={tone} />}
        onPress={() => navigation.navigate('AlertReview', { alertId: alert.id })}
      />
    </Surface>
  );
}
