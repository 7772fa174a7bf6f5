import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { AuthErrorNotice } from '@/features/auth/auth-error-notice';
import { useRequestSignInCode } from '@/features/auth/auth-mutations';
import { createPasswordSchema, createUsernameSchema } from '@/features/auth/auth-schemas';
import { CardIllustration } from '@/features/auth/card-illustration';
import { PasswordField } from '@/features/auth/password-field';
import { useIsKeyboardVisible } from '@/features/auth/use-is-keyboard-visible';
import { UsernameField } from '@/features/auth/username-field';
import type { StackScreenProps } from '@/shared/routes/routes';
import { useSession } from '@/shared/session/session-context';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { ScreenFrame } from '@/shared/ui/screen-frame';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Text } from '@/shared/ui/text';
import { useIsOnline } from '@/shared/ui/use-is-online';
import { Wordmark } from '@/shared/ui/wordmark';

/** Window height in points, divided by the font scale, that fits the illustration and the form. */
const MIN_ILLUSTRATED_HEIGHT = 760;

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOnline = useIsOnline();
  const hasSessionEnded = useSession((state) => state.endReason === 'unauthorized');
  const codeRequest = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(
      z.object({ username: createUsernameSchema(t), password: createPasswordSchema(t) }),
    ),
    defaultValues: { username: '', password: '' },
  });

  const submitForm = form.handleSubmit((credentials) =>
    codeRequest.mutate(credentials, {
      onSuccess: ({ challengeId }) => navigation.navigate('VerifyCode', { challengeId }),
    }),
  );

  function openForgotPassword(): void {
    codeRequest.reset();
    form.resetField('password');
    navigation.navigate('ForgotPassword', { username: form.getValues('username') });
  }

  const showsSessionEnded = hasSessionEnded && codeRequest.isIdle;
  // A notice or the keyboard takes the room of everything but the wordmark and the form.
  const isCompact = isKeyboardVisible || showsSessionEnded || codeRequest.isError || !isOnline;

  return (
    <ScreenFrame
      footer={
        <>
          <Button label={t('signIn.submit')} loading={codeRequest.isPending} onPress={submitForm} />
          {isKeyboardVisible ? null : <SupportCallButton variant="text" size="sm" />}
        </>
      }
    >
      <View className="grow items-center justify-center gap-1 py-4">
        {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && !isCompact ? <CardIllustration /> : null}
        <View accessible role="heading">
          <Wordmark variant="hero" />
        </View>
        {isCompact ? null : (
          <Text tone="muted" className="text-center">
            {t('signIn.tagline')}
          </Text>
        )}
      </View>
      {showsSessionEnded ? <Notice message={t('signIn.sessionEnded')} /> : null}
      <AuthErrorNotice error={codeRequest.error} />
      <UsernameField
        control={form.control}
        name="username"
        label={t('fields.username')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="text"
        size="sm"
        className="-my-2 -mr-3 self-end"
        label={t('signIn.forgotPassword')}
        onPress={openForgotPassword}
      />
    </ScreenFrame>
  );
}
