import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RuleViolation } from '@/shared/violations/use-violation-text';

export interface Remedy {
  /** Equal for violations that one screen resolves. */
  key: string;
  label: string;
  onPress: () => void;
}

/** Leads from a violated rule to the screen that changes it. */
export function useRemedy(cardId: string): (violation: RuleViolation) => Remedy {
  const { t } = useTranslation('cardCheck');
  const { navigate } = useNavigation();

  return (violation) => {
    switch (violation.rule) {
      case 'closed':
        return { key: 'link', label: t('remedies.linkCard'), onPress: () => navigate('CardLink') };
      case 'frozen':
        return {
          key: 'card',
          label: t('remedies.viewCard'),
          onPress: () => navigate('CardDetail', { cardId }),
        };
      case 'international':
      case 'region':
        return {
          key: 'travel',
          label: t('remedies.addNotice'),
          onPress: () =>
            navigate('TravelNoticeForm', { cardId, destinations: [violation.destination] }),
        };
      case 'nearPhone':
        return {
          key: 'position',
          label: t('remedies.updatePosition'),
          onPress: () => navigate('Controls', { cardId }),
        };
      case 'merchant':
      case 'online':
      case 'category':
        return {
          key: 'controls',
          label: t('remedies.editControls'),
          onPress: () => navigate('Controls', { cardId }),
        };
      case 'limit':
        return {
          key: violation.limitId,
          label: t('remedies.editLimit'),
          onPress: () => navigate('LimitForm', { cardId, limitId: violation.limitId }),
        };
    }
  };
}
