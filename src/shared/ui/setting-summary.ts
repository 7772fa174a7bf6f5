import type { Tone } from '@/shared/theme/tokens';

/** The current value of a setting in one line, for the entry that opens it. */
export interface SettingSummary {
  text: string;
  tone?: Tone;
}
