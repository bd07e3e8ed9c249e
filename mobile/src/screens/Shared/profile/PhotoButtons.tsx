import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { usePhotoUpload } from '../../../hooks/usePhotoUpload';
import { useProfileText } from '../../../i18n/text/profile';
import { layout } from '../../../theme';
import { useProfileChange } from './useProfileChange';

export function PhotoButtons({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  const t = useProfileText();
  const upload = usePhotoUpload();
  const change = useProfileChange();
  const removing = change.isPending && change.variables.photoKey === null;
  const saving = upload.progress !== null || (change.isPending && !removing);
  const choose = async (): Promise<void> => {
    const photoKey = await upload.add();
    if (photoKey) change.mutate({ photoKey });
  };
  const look = { kind: 'secondary', small: true, writes: true, style: layout.grow } as const;
  return (
    <>
      <Row align="stretch">
        <Button
          {...look}
          label={t(hasPhoto ? 'changePhoto' : 'addPhoto')}
          icon={hasPhoto ? undefined : 'camera-outline'}
          busy={saving}
          disabled={removing}
          onPress={() => void choose()}
        />
        {hasPhoto && (
          <Button
            {...look}
            label={t('removePhoto')}
            busy={removing}
            disabled={saving}
            onPress={() => change.mutate({ photoKey: null })}
          />
        )}
      </Row>
      {upload.prompt}
    </>
  );
}
