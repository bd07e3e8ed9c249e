import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonText } from '../i18n/text/common';
import { usePhotoText } from '../i18n/text/photo';
import { mayUse, type PhotoSource, pickPhoto, toJpeg } from '../platform/photos';
import { space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Card } from './Stack';
import { showFailure } from './Toast';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

type Trouble = `${PhotoSource}Denied` | 'cameraFailed' | 'unreadable';

/**
 * Gets a JPEG from the camera or the library. It stays up while the system's picker shows, as iOS
 * drops a picker that opens while a modal is closing.
 */
export function PhotoPrompt({ onDone }: { onDone: (uri: string | null) => void }): ReactNode {
  const t = usePhotoText();
  const common = useCommonText();
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [converting, setConverting] = useState<PhotoSource | null>(null);

  const take = async (source: PhotoSource): Promise<void> => {
    setTrouble(null);
    try {
      if (!(await mayUse(source))) return setTrouble(`${source}Denied`);
      const picked = await pickPhoto(source);
      if (picked === null) return;
      setConverting(source);
      onDone(await toJpeg(picked));
    } catch {
      setTrouble(source === 'camera' ? 'cameraFailed' : 'unreadable');
      setConverting(null);
    }
  };

  return (
    <Overlay label={t('title')} onClose={() => onDone(null)} style={styles.place}>
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          {t('title')}
        </AppText>
        {trouble && <Notice tone="bad" text={t(trouble)} />}
        {trouble?.endsWith('Denied') && (
          <Button
            label={t('openSettings')}
            onPress={() => void openSettings().catch(showFailure)}
          />
        )}
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            kind="secondary"
            icon={icon}
            label={t(source)}
            busy={converting === source}
            disabled={converting !== null}
            onPress={() => void take(source)}
          />
        ))}
        <Button kind="quiet" label={common('cancel')} onPress={() => onDone(null)} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center', padding: space.gutter },
  card: { padding: space.gutter },
});
