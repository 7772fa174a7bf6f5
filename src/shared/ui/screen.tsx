import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { Text } from './text';

const HEADER_CLASS = 'min-h-16 flex-row items-center gap-2 px-5 pb-3 pt-2';

interface TabScreenProps extends ScreenFrameProps {
  title: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A top-level screen with a large title. */
export function TabScreen({ title, actions, ...frameProps }: TabScreenProps): ReactElement {
  const header = (
    <View className={HEADER_CLASS}>
      <Text
        variant="largeTitle"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

interface StackScreenProps extends ScreenFrameProps {
  title?: string;
  /** One icon button at the end of the header. */
  action?: ReactNode;
  /** Replaces `navigation.goBack`; null removes the back button. */
  onBack?: (() => void) | null;
}

/** A pushed screen with a back button and a centered title. */
export function StackScreen({
  title,
  action,
  onBack,
  ...frameProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <View className={HEADER_CLASS}>
      <View className="min-w-11">
        {onBack === null ? null : (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('actions.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <View className="flex-1">
        {title ? (
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}
