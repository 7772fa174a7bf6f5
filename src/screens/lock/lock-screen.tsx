import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { z } from 'zod';

import { AuthErrorNotice } from '@/features/auth/auth-error-notice';
import { useUnlockWithPassword } from '@/features/auth/auth-mutations';
import { createPasswordSchema } from '@/features/auth/auth-schemas';
import { BiometricFailureNotice } from '@/features/auth/biometric-failure-notice';
import { PasswordField } from '@/features/auth/password-field';
import { SignOutSheet } from '@/features/auth/sign-out-sheet';
import { StepHeading } from '@/features/auth/step-heading';
import { useBiometricUnlock } from '@/features/auth/use-biometric-unlock';
import { useProfile } from '@/shared/profile/profile-queries';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { ScreenFrame } from '@/shared/ui/screen-frame';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Wordmark } from '@/shared/ui/wordmark';

/** Keeps the keyboard and Android's back button from reaching the screens under the lock. */
function useInputIsolation(): void {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const name = useProfile().data?.displayName.split(' ')[0];
  const { method, isAvailable, result, showPrompt } = useBiometricUnlock();
  const passwordUnlock = useUnlockWithPassword();
  const [isPasswordRequested, setIsPasswordRequested] = useState(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(z.object({ password: createPasswordSchema(t) })),
    defaultValues: { password: '' },
  });
  const submitForm = form.handleSubmit((values) => passwordUnlock.mutate(values));
  useInputIsolation();

  const hasPasswordField =
    !isAvailable || isPasswordRequested || result === 'failed' || result === 'unavailable';

  const greeting = {
    title: name ? t('lock.titleWithName', { name }) : t('lock.title'),
    message: t('lock.message'),
  };
  const promptButton = isAvailable &&
    method && {
      icon: method.icon,
      label: t('lock.unlockWith', { method: method.name }),
      onPress: showPrompt,
    };

  const header = (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-2">
      <View className="flex-1">
        <Wordmark />
      </View>
      <SupportCallButton iconOnly />
      <IconButton
        icon="log-out-outline"
        accessibilityLabel={t('signOut.confirm')}
        onPress={() => setIsSignOutVisible(true)}
      />
    </View>
  );

  return (
    <View testID="lock-screen" className="flex-1">
      {hasPasswordField ? (
        <ScreenFrame
          header={header}
          footer={
            <Button
              label={t('lock.submit')}
              loading={passwordUnlock.isPending}
              onPress={submitForm}
            />
          }
        >
          <StepHeading {...greeting} />
          {passwordUnlock.isIdle ? <BiometricFailureNotice result={result} /> : null}
          <AuthErrorNotice error={passwordUnlock.error} />
          <PasswordField
            control={form.control}
            name="password"
            label={t('fields.password')}
            hint={t('lock.passwordHint')}
            autoFocus={isPasswordRequested}
            onSubmitEditing={() => submitForm()}
          />
          {promptButton ? <Button variant="text" size="sm" {...promptButton} /> : null}
        </ScreenFrame>
      ) : (
        <ScreenFrame
          header={header}
          footer={
            <>
              {promptButton ? <Button {...promptButton} /> : null}
              <Button
                variant="secondary"
                label={t('lock.usePassword')}
                onPress={() => setIsPasswordRequested(true)}
              />
            </>
          }
        >
          <EmptyState icon="lock-closed" {...greeting} />
        </ScreenFrame>
      )}
      <SignOutSheet visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </View>
  );
}
