import type { ControlChange, ControlSet } from './control-change';

export interface ControlSectionProps {
  controls: ControlSet;
  onChange: (change: ControlChange) => void;
  disabled: boolean;
}
