import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRegion } from '../../hooks/useRegion';
import { useCityText } from '../../i18n/text/city';
import { useCommonText } from '../../i18n/text/common';
import { PickerField } from '../Field';
import { type CityChoice, CitySheet } from './CitySheet';

interface CityFieldProps extends CityChoice {
  label: string;
  /** Heads the sheet, where the label alone says too little. */
  title?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function CityField({ label, title, error, style, ...choice }: CityFieldProps): ReactNode {
  const t = useCityText();
  const common = useCommonText();
  const { cityName } = useRegion();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={choice.value ? cityName(choice.value) : undefined}
        placeholder={choice.onAnywhere ? common('anywhere') : t('choose')}
        error={error}
        style={style}
        onPress={() => setOpen(true)}
      />
      <CitySheet open={open} onClose={() => setOpen(false)} title={title ?? label} {...choice} />
    </>
  );
}
