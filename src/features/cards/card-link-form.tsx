import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useErrorMessage } from '@/shared/api/error-message';
import { Button } from '@/shared/ui/button';
import { CardDetailsFields } from '@/shared/ui/card-details-fields';
import { Icon } from '@/shared/ui/icon';
import { Notice } from '@/shared/ui/notice';
import { Text } from '@/shared/ui/text';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { CardPreview } from './card-preview';
import type { CardLinkState } from './use-card-link-form';

/** Window height in points, divided by the font scale, under which the fields need all the room. */
const MIN_PREVIEW_WINDOW_HEIGHT = 720;

interface CardLinkProps {
  state: CardLinkState;
  onLinked?: () => void;
}

export function CardLinkFields({
  state,
  onLinked,
  title,
}: CardLinkProps & { title: string }): ReactElement {
  const { t } = useTranslation('cards');
  const { height, fontScale } = useWindowDimensions();
  const isPreviewVisible = height / fontScale >= MIN_PREVIEW_WINDOW_HEIGHT;

  return (
    <View className="gap-5">
      {isPreviewVisible ? <CardPreview control={state.form.control} /> : null}
      <View className="gap-1">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {t('link.message')}
        </Text>
      </View>
      <CardDetailsFields form={state.form} onSubmit={() => state.submitForm(onLinked)} />
      <View className="flex-row gap-2 px-0.5">
        <Icon inline name="lock-closed" size={15} tone="muted" />
        <Text variant="footnote" className="flex-1">
          {t('link.privacy')}
        </Text>
      </View>
    </View>
  );
}

/** The submit button, below the cause of its last failure. */
export function CardLinkFooter({ state, onLinked }: CardLinkProps): ReactElement {
  const { t } = useTranslation('cards');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  return (
    <>
      {state.error ? <Notice tone="danger" message={getErrorMessage(state.error)} /> : null}
      <Button
        label={t('link.submit')}
        loading={state.isLinking}
        disabled={!isOnline}
        onPress={() => state.submitForm(onLinked)}
      />
    </>
  );
}
