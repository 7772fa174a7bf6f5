import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';

const BORDER_CLASSES: Record<Tone, string> = {
  foreground: 'border-border',
  muted: 'border-border',
  accent: 'border-accent/40',
  frozen: 'border-frozen/40',
  warning: 'border-warning/40',
  danger: 'border-danger/40',
};

interface SurfaceProps extends PropsWithChildren {
  /** Colors the border. */
  tone?: Tone;
  className?: string;
}

function getSurfaceClass(tone: Tone = 'muted'): string {
  return `overflow-hidden rounded-card border bg-card ${BORDER_CLASSES[tone]}`;
}

/** A rounded container without padding. */
export function Surface({ tone, className = '', children }: SurfaceProps): ReactElement {
  return <View className={`${getSurfaceClass(tone)} ${className}`}>{children}</View>;
}

interface PressableSurfaceProps extends SurfaceProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** A `Surface` that is one button. It must contain no other control. */
export function PressableSurface({
  tone,
  className = '',
  accessibilityLabel,
  onPress,
  children,
}: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={`${getSurfaceClass(tone)} active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A `Surface` with a divider between its children. */
export function RowGroup({ children, ...props }: SurfaceProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `RowGroup`, for virtualized lists, whose rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  return (
    <View
      className={`overflow-hidden border-x border-t border-border bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {children}
    </View>
  );
}
