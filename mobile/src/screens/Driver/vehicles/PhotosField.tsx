import { MAX_VEHICLE_PHOTOS } from '@sekka/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fileUrl } from '../../../api/address';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { WithError } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import type { BoundField } from '../../../hooks/useApiForm';
import type { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import { useFleetText } from '../../../i18n/text/fleet';
import { colors, radii, space } from '../../../theme';

interface PhotosFieldProps extends BoundField<string[]> {
  upload: ReturnType<typeof usePhotoUpload>;
}

export function PhotosField({ value, onChange, error, upload }: PhotosFieldProps): ReactNode {
  const t = useFleetText();
  const { progress } = upload;
  const add = async (): Promise<void> => {
    const key = await upload.add();
    if (key) onChange([...value, key]);
  };
  return (
    <Section title={t('photos')}>
      <AppText variant="small" color="muted">
        {t('photosHint', { most: MAX_VEHICLE_PHOTOS })}
      </AppText>
      {value.length > 0 && (
        <Row wrap>
          {value.map((key, index) => (
            <View key={key} style={styles.tile}>
              <Image
                accessibilityLabel={t('photo', { number: index + 1 })}
                source={{ uri: fileUrl(key, 'thumb') }}
                style={styles.photo}
              />
              <IconButton
                icon="trash-outline"
                label={t('removePhoto', { number: index + 1 })}
                // The photo on its way joins the list as it stood.
                disabled={progress !== null}
                onPress={() => onChange(value.filter((each) => each !== key))}
                style={styles.remove}
              />
            </View>
          ))}
        </Row>
      )}
      <WithError error={error}>
        {value.length < MAX_VEHICLE_PHOTOS && (
          <Button
            label={
              progress === null
                ? t('addPhoto')
                : t('uploading', { percent: Math.round(progress * 100) })
            }
            icon="camera-outline"
            kind="secondary"
            writes
            busy={progress !== null}
            onPress={() => void add()}
          />
        )}
      </WithError>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', aspectRatio: 4 / 3 },
  photo: { flex: 1, borderRadius: radii.field, backgroundColor: colors.border },
  remove: { position: 'absolute', top: space.xs, end: space.xs },
});
