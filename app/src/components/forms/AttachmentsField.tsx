import type { FileKind } from '@agri/core/rules/uploads';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { StoredFile } from '@/api/files';
import { colors, radius, sizes, space } from '@/constants/theme';
import { chooseFiles, type FileSource } from '@/device/choose-files';
import { showAppSettings } from '@/device/settings';
import { useOnline } from '@/hooks/useOnline';
import { IconButton, Link } from '../common/Button';
import { ProgressBar } from '../common/Figures';
import { FileThumb, THUMB_SIZE } from '../common/FileThumb';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Hint } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Field, FieldError, type FieldProps } from './Field';
import type { Binding } from './useForm';
import { useUploadQueue } from './useUploadQueue';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  file: 'folder-open-outline',
} as const;

// Only on an iPhone does the file picker not reach the photos.
const PHOTO_SOURCES: FileSource[] =
  Platform.OS === 'ios' ? ['camera', 'gallery', 'file'] : ['camera', 'file'];

interface Props extends FieldProps, Binding<StoredFile[]> {
  max?: number;
  kinds?: readonly FileKind[];
}

export function AttachmentsField({
  value,
  onChange,
  onUnfinished,
  max = 5,
  kinds = ['image', 'pdf'],
  ...field
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [denied, setDenied] = useState<FileSource | null>(null);
  const uploads = useUploadQueue((file) => onChange([...value, file]));
  const room = max - value.length - uploads.queue.length;
  const sources: FileSource[] = kinds.includes('image') ? PHOTO_SOURCES : ['file'];

  const unfinished = uploads.queue.length > 0;
  const report = useEffectEvent((waiting: boolean) => onUnfinished?.(waiting));
  useEffect(() => {
    if (!unfinished) return;
    report(true);
    return () => report(false);
  }, [unfinished]);

  async function choose(source: FileSource) {
    // A picker throws when the system withholds the camera or the storage.
    const files = await chooseFiles(source, kinds, room > 1).catch(() => 'denied' as const);
    setDenied(files === 'denied' ? source : null);
    if (files !== 'denied') uploads.add(files, room);
  }

  return (
    <Field aside={value.length ? t('common.files.added', { count: value.length }) : undefined} {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {value.map((file, index) => (
          <View key={file.file_path}>
            <FileThumb file={file} label={t('common.files.open', { number: index + 1 })} />
            <Touchable
              aria-label={t('common.files.remove', { number: index + 1 })}
              onPress={() => onChange(value.filter((other) => other !== file))}
              style={styles.removeTarget}
            >
              <View style={styles.remove}>
                <Icon name="close" size={14} ink="white" />
              </View>
            </Touchable>
          </View>
        ))}
        {room > 0 &&
          sources.map((source) => (
            <Touchable
              key={source}
              disabled={!online}
              onPress={() => void choose(source)}
              style={styles.source}
            >
              <Icon name={SOURCE_ICONS[source]} ink={online ? 'action' : 'secondary'} />
              <Hint bold ink={online ? 'action' : 'secondary'}>
                {t(`common.files.${source}`)}
              </Hint>
            </Touchable>
          ))}
      </Row>
      {uploads.queue.map(({ file, failure }) => (
        <Row key={file.uri}>
          <Stack gap="xs" grow>
            <Hint numberOfLines={1}>{file.name}</Hint>
            <FieldError error={failure} />
            {!failure && (
              <ProgressBar label={file.name} share={file === uploads.sending ? uploads.progress : 0} />
            )}
          </Stack>
          {!!failure && (
            <Link label={t('common.retry')} disabled={!online} onPress={() => uploads.retry(file)} />
          )}
          <IconButton
            icon="close"
            ink="secondary"
            label={t('common.remove')}
            onPress={() => uploads.remove(file)}
          />
        </Row>
      ))}
      {uploads.skipped > 0 && room <= 0 && <Hint ink="brown">{t('problems.too_many', { max })}</Hint>}
      {denied && (
        <Notice text={t(denied === 'camera' ? 'common.files.cameraDenied' : 'common.files.filesDenied')}>
          {showAppSettings && (
            <Link
              label={t('common.files.openSettings')}
              ink="brown"
              icon="chevron-forward"
              onPress={showAppSettings}
            />
          )}
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  source: {
    minWidth: THUMB_SIZE,
    minHeight: THUMB_SIZE,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: radius.sm,
  },
  removeTarget: {
    position: 'absolute',
    top: -space.md,
    right: -space.md,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remove: { padding: 3, borderRadius: radius.round, backgroundColor: colors.text },
});
