import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_PHOTO_COUNT } from '@domain/limits';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { useAdapters } from '@/context/AdaptersContext';
import { PhotoGrid } from './PhotoGrid';
import { useLocalPhotos } from './usePhotos';

const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;
type PhotoSource = (typeof PHOTO_SOURCES)[number]['source'];

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Resizing takes seconds, during which the field's value still lacks the new photos. */
  onBusyChange: (isBusy: boolean) => void;
}

/** A field whose value is a list of `PhotoPicker` paths. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  disabled,
  onBusyChange,
  ...frameProps
}: PhotoFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [failure, setFailure] = useState<'cameraDenied' | 'addFailed'>();
  const photoPaths: string[] = field.value;
  const photos = useLocalPhotos(photoPaths);
  const remainingCount = MAX_PHOTO_COUNT - photoPaths.length;
  const isLocked = disabled || activeSource !== undefined;

  async function addPhotos(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setFailure(undefined);
    setActiveSource(source);
    onBusyChange(true);
    try {
      const result = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(remainingCount));
      if (result === 'denied') setFailure('cameraDenied');
      else field.onChange([...photoPaths, ...result]);
    } catch {
      setFailure('addFailed');
    }
    setActiveSource(undefined);
    onBusyChange(false);
  }

  function removePhoto(removedPath: string): void {
    field.onChange(photoPaths.filter((photoPath) => photoPath !== removedPath));
    photoPicker.deletePhotos([removedPath]);
  }

  return (
    <FieldFrame
      {...frameProps}
      hint={t('stores.photos.hint', { photoCount: photoPaths.length, limit: MAX_PHOTO_COUNT })}
      errorMessage={fieldState.error?.message}
    >
      <PhotoGrid photos={photos} onRemove={isLocked ? undefined : removePhoto} />
      <Columns minColumnWidth={110}>
        {PHOTO_SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="outline"
            icon={icon}
            label={t(`stores.photos.${source}`)}
            onPress={() => addPhotos(source)}
            isLoading={activeSource === source}
            disabled={isLocked || remainingCount <= 0}
          />
        ))}
      </Columns>
      {failure === 'cameraDenied' && (
        <Notice
          tone="amber"
          message={t('stores.photos.cameraDenied')}
          action={{
            label: t('stores.photos.openSettings'),
            onPress: () => photoPicker.openSettings(),
          }}
        />
      )}
      {failure === 'addFailed' && <Notice tone="red" message={t('stores.photos.addFailed')} />}
    </FieldFrame>
  );
}
