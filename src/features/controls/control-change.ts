import type { Schemas } from '@/shared/api/api-client';
import type { Category } from '@/shared/theme/categories';

export type ControlSet = Schemas['ControlSet'];
export type LocationMode = ControlSet['locationMode'];

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;
export const DEFAULT_RADIUS_KM = 50;

/** One user action. It names only what changed, so it applies to any version of the controls. */
export type ControlChange = Partial<
  Pick<ControlSet, 'locationMode' | 'radiusKm' | 'onlineAllowed' | 'internationalAllowed'>
> & {
  category?: { name: Category; isBlocked: boolean };
  /** In `nearPhone` mode, makes the card follow this phone. */
  useThisPhone?: boolean;
};

export function applyControlChange(
  controls: ControlSet,
  { category, useThisPhone, ...fields }: ControlChange,
): ControlSet {
  const changed = { ...controls, ...fields };
  if (category) {
    const others = controls.blockedCategories.filter((name) => name !== category.name);
    changed.blockedCategories = category.isBlocked ? [...others, category.name] : others;
  }
  if (useThisPhone && !controls.positionSource?.isThisPhone) {
    changed.positionSource = { isThisPhone: true, deviceName: null, recordedAt: null };
  }
  return changed;
}
