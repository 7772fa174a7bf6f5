import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ToggleSwitch from 'toggle-switch-react-native';

import { durations } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { playHaptic } from './haptics';
import { PRESSABLE_ROW_CLASS, RowContent, type RowContentProps } from './list-row';

type SwitchTone = 'accent' | 'frozen';

const styles = StyleSheet.create({
  track: { width: 51, height: 30, padding: 0 },
  thumb: { width: 24, height: 24, borderRadius: 12, margin: 0, left: 4 },
});

interface SwitchTrackProps {
  isOn: boolean;
  tone: SwitchTone;
  disabled: boolean;
}

// ToggleSwitch has no role, state or disabled style, so it only draws and its parent takes the
// presses. It restarts its animation on every render, hence the memo.
const SwitchTrack = memo(function SwitchTrack({ isOn, tone, disabled }: SwitchTrackProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden className={`pointer-events-none ${disabled ? 'opacity-40' : ''}`}>
      <ToggleSwitch
        disabled
        isOn={isOn}
        onColor={colors[tone]}
        offColor={colors.track}
        circleColor={colors.thumb}
        trackOnStyle={styles.track}
        trackOffStyle={styles.track}
        thumbOnStyle={styles.thumb}
        thumbOffStyle={styles.thumb}
        // A duration of 0 would finish, and set state, during the library's render.
        animationSpeed={isMotionReduced ? 1 : durations.fast}
        useNativeDriver={Platform.OS !== 'web'}
      />
    </View>
  );
});

interface SwitchProps extends PropsWithChildren {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  accessibilityLabel: string;
  accessibilityHint?: string;
  tone?: SwitchTone;
  disabled?: boolean;
  className?: string;
}

/** `children` are drawn before the track and are part of the touch target. */
export function Switch({
  isOn,
  onToggle,
  tone = 'accent',
  disabled = false,
  className = 'min-h-11 flex-row items-center gap-2 active:opacity-70',
  children,
  ...accessibilityProps
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onToggle(!isOn);
      }}
      className={className}
      {...accessibilityProps}
    >
      {children}
      <SwitchTrack isOn={isOn} tone={tone} disabled={disabled} />
    </Pressable>
  );
}

type SwitchRowProps = RowContentProps &
  Pick<SwitchProps, 'isOn' | 'onToggle' | 'tone' | 'disabled'>;

/** A row that is one switch, named by its `title`. */
export function SwitchRow({
  isOn,
  onToggle,
  tone,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Switch
      isOn={isOn}
      onToggle={onToggle}
      tone={tone}
      disabled={disabled}
      accessibilityLabel={content.title}
      accessibilityHint={typeof content.subtitle === 'string' ? content.subtitle : undefined}
      className={PRESSABLE_ROW_CLASS}
    >
      <RowContent {...content} />
    </Switch>
  );
}
