import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fileAddress, showStoredFile, type StoredFile } from '@/api/files';
import { colors, radius } from '@/constants/theme';
import { Card, IconRow, Notice, Section, Touchable } from '../../common';

/** Photos are shown large enough to read beside the details. Tapping a paper opens it in full. */
export function Paper({ file, name }: { file: StoredFile; name: string }) {
  const { t } = useTranslation();
  const open = () => showStoredFile(file);
  return file.kind === 'image' ? (
    <Touchable aria-label={name} onPress={open}>
      <Image
        accessibilityLabel=""
        source={{ uri: fileAddress(file.url) }}
        cachePolicy="memory"
        contentFit="contain"
        style={styles.photo}
      />
    </Touchable>
  ) : (
    <Card look="plain">
      <IconRow icon="document-text-outline" title={name} hint={t('accounts.review.openPdf')} onPress={open} />
    </Card>
  );
}

export function Papers({ files }: { files: StoredFile[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('accounts.fields.papers')}>
      {!files.length && <Notice text={t('accounts.review.noPapers')} />}
      {files.map((file, place) => (
        <Paper key={file.file_path} file={file} name={t('accounts.review.paper', { number: place + 1 })} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radius.md, backgroundColor: colors.track },
});
