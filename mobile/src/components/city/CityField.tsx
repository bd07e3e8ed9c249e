import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useRegion } from '../../hooks/useRegion';
import { useCityText } from '../../i18n/text/city';
import { PickerField } from '../Field';
import { type CityChoice, CitySheet } from './CitySheet';

interface CityFieldProps extends CityChoice {
  label: string;
  /** Heads the sheet, where the label alone says too little. */
  title?: string;
  /** "Choose a city" unless given. */
  placeholder?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function CityField(props: CityFieldProps): ReactNode {
  const { label, title, placeholder, error, style, ...choice } = props;
  const t = useCityText();
  const { cityName } = useRegion();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={choice.value ? cityName(choice.value) : undefined}
        placeholder={placeholder ?? t('choose')}
        error={error}
        style={style}
        onPress={() => setOpen(true)}
      />
      <CitySheet open={open} onClose={() => setOpen(false)} title={title ?? label} {...choice} />
    </>
  );
}
