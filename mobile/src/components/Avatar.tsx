import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { serverUrl } from '../api/address';
import { colors, layout } from '../theme';
import { AppText } from './AppText';

interface AvatarProps {
  person: { name: string; photoUrl: string | null };
  size?: number;
}

export function Avatar({ person: { name, photoUrl }, size = 48 }: AvatarProps): ReactNode {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors.infoGround,
  };
  return (
    <View aria-hidden style={[disc, layout.centred]}>
      {photoUrl ? (
        <Image source={{ uri: `${serverUrl}${photoUrl}?size=thumb` }} style={disc} />
      ) : (
        <AppText variant="value" color="info">
          {[...name][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}
