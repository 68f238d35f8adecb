import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { fileAddress, showStoredFile, type StoredFile } from '@/api/files';
import { colors, radius } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const THUMB_SIZE = 64;

/** A stored file's thumbnail, or an icon for a paper. Tapping it opens the file. */
export function FileThumb({
  file,
  label,
  size = THUMB_SIZE,
}: {
  file: StoredFile;
  label: string;
  size?: number;
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => showStoredFile(file)}
      style={[styles.thumb, { width: size, height: size }]}
    >
      <Icon name={file.kind === 'image' ? 'image-outline' : 'document-text-outline'} size={24} ink="brown" />
      {file.thumbnail_url && (
        <Image
          accessibilityLabel=""
          // A signed address changes with every answer; the file does not.
          source={{ uri: fileAddress(file.thumbnail_url), cacheKey: `thumbnail/${file.file_path}` }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.creamOutline,
    borderRadius: radius.sm,
    backgroundColor: colors.cream,
  },
});
