import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useFormatters } from '@/shared/format/use-formatters';
import { Button } from '@/shared/ui/button';
import { Chip, ChipRow } from '@/shared/ui/chip';
import { FormSheet } from '@/shared/ui/form-sheet';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from './control-change';
import { RadiusIllustration } from './radius-illustration';

const PRESET_RADII_KM = [5, 25, 50, 100];

/** Accepts `25` and `25 km`. Returns undefined for anything but whole kilometres in range. */
function parseRadius(text: string): number | undefined {
  const radiusKm = Number(/^\s*(\d+)\s*(km)?\s*$/i.exec(text)?.[1]);
  return radiusKm >= MIN_RADIUS_KM && radiusKm <= MAX_RADIUS_KM ? radiusKm : undefined;
}

interface RadiusSheetProps {
  radiusKm: number;
  onSave: (radiusKm: number) => void;
  onClose: () => void;
  disabled: boolean;
}

export function RadiusSheet({
  radiusKm,
  onSave,
  onClose,
  disabled,
}: RadiusSheetProps): ReactElement {
  const { t } = useTranslation(['controls', 'common']);
  const { formatDistance } = useFormatters();
  const message = t('radius.invalid', { min: MIN_RADIUS_KM, max: MAX_RADIUS_KM });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({ radius: z.string().transform(parseRadius).pipe(z.number({ message })) }),
    ),
    defaultValues: { radius: String(radiusKm) },
  });
  const typedRadiusKm = parseRadius(useWatch({ control, name: 'radius' }));
  const submitForm = handleSubmit(({ radius }) => onSave(radius));

  return (
    <FormSheet
      visible
      title={t('radius.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={disabled}
          onPress={() => void submitForm()}
        />
      }
    >
      <View className="flex-row items-center gap-4">
        <RadiusIllustration radiusKm={typedRadiusKm ?? radiusKm} size={104} />
        <TextField
          control={control}
          name="radius"
          className="flex-1"
          label={t('radius.label')}
          hint={typedRadiusKm === undefined ? message : formatDistance(typedRadiusKm)}
          keyboardType="number-pad"
          selectTextOnFocus
          suffix={<Text tone="muted">{t('radius.unit')}</Text>}
        />
      </View>
      <ChipRow>
        {PRESET_RADII_KM.map((presetKm) => (
          <Chip
            key={presetKm}
            label={`${presetKm}\u00A0${t('radius.unit')}`}
            selected={presetKm === typedRadiusKm}
            onPress={() =>
              setValue('radius', String(presetKm), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
