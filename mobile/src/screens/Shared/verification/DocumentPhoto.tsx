import { filesApi, type ImageSize } from '@sekka/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { call } from '../../../api/client';
import { keyOf } from '../../../api/queries';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Overlay } from '../../../components/Overlay';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Stack';
import { Tap } from '../../../components/Tap';
import { useCommonText } from '../../../i18n/text/common';
import { useVerificationText } from '../../../i18n/text/verification';
import { colors, layout, radii, space, surfaces } from '../../../theme';

const ZOOM = 2.5;

function dataUrlOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Held in memory, and only while on show. Given an address, `Image` would keep a copy on disk. */
function usePrivatePicture(key: string, size: ImageSize): UseQueryResult<string> {
  const args = { key, query: { size } };
  return useQuery({
    queryKey: keyOf(filesApi.read, args),
    queryFn: async ({ signal }) => {
      const picture: unknown = await call(filesApi.read, args, { signal, responseType: 'blob' });
      return dataUrlOf(picture as Blob);
    },
    staleTime: 'static',
    gcTime: 0,
    meta: { saved: false },
  });
}

interface PhotoProps {
  fileKey: string;
  name: string;
}

function Enlarged({ fileKey, name, onClose }: PhotoProps & { onClose: () => void }): ReactNode {
  const t = useVerificationText();
  const common = useCommonText();
  const { top, bottom } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const picture = usePrivatePicture(fileKey, 'full');
  const [zoomed, setZoomed] = useState(false);
  const width = Math.min(screen.width, layout.column.maxWidth) * (zoomed ? ZOOM : 1);
  return (
    <Overlay label={name} onClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <AppText variant="heading" role="heading" style={layout.grow}>
            {name}
          </AppText>
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" label={common('close')} onPress={onClose} />
        </Row>
        <QueryView query={picture}>
          {(uri) => (
            <ScrollView tabIndex={0} contentContainerStyle={styles.middle}>
              <ScrollView horizontal tabIndex={0} style={styles.strip}>
                <Image
                  accessibilityLabel={name}
                  source={{ uri }}
                  resizeMode="contain"
                  style={{ width, height: width }}
                />
              </ScrollView>
            </ScrollView>
          )}
        </QueryView>
      </View>
    </Overlay>
  );
}

/** A preview of an identity document, which opens at full size. */
export function DocumentPhoto({ style, ...photo }: PhotoProps & { style: ViewStyle }): ReactNode {
  const t = useVerificationText();
  const { data: uri, isError, refetch } = usePrivatePicture(photo.fileKey, 'thumb');
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Tap
        aria-label={t('about', { action: t(isError ? 'reload' : 'enlarge'), document: photo.name })}
        onPress={() => (isError ? void refetch() : setEnlarged(true))}
        style={[photoFrame, style]}
      >
        {uri ? (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={isError ? 'refresh' : 'image-outline'} color={isError ? 'bad' : 'muted'} />
        )}
      </Tap>
      {enlarged && <Enlarged {...photo} onClose={() => setEnlarged(false)} />}
    </>
  );
}

export const photoFrame: ViewStyle = {
  ...surfaces.field,
  ...layout.centred,
  borderRadius: radii.small,
  overflow: 'hidden',
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  middle: { flexGrow: 1, justifyContent: 'center' },
  strip: { flexGrow: 0 },
});
