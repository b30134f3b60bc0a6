import { createNumberInputSchema, getQuantityInputRules } from '@all-one/domain/validation';
import { VOLUME_ML_RANGE } from '@all-one/domain/water';
import type { StringSchema } from 'yup';
import { useDisplayUnit } from '../../services';
import { useFormatter } from '../../ui';

export function useVolumeInputSchema(): StringSchema<string> {
  const { locale } = useFormatter();
  return createNumberInputSchema(
    getQuantityInputRules(VOLUME_ML_RANGE, useDisplayUnit('volume'), locale),
  );
}
