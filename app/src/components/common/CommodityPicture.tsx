import { Image, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet } from 'react-native';
import { fileAddress } from '@/api/files';
import { colors, radius } from '@/constants/theme';

interface Props {
  commodityId: string;
  /** A photo on our server, shown in place of the drawing unless it fails to load. */
  photoUrl?: string | null;
  size?: number;
  wide?: boolean;
  style?: StyleProp<ImageStyle>;
}

/** Decorative: the commodity is always named beside it. */
export function CommodityPicture({ commodityId, photoUrl, size = 56, wide, style }: Props) {
  const [brokenUrl, setBrokenUrl] = useState<string | null>();
  const drawing = `/pictures/${commodityId}${wide ? '' : '-small'}.webp`;
  const path = photoUrl && photoUrl !== brokenUrl ? photoUrl : drawing;
  const shape = wide ? styles.wide : { width: size, height: size, borderRadius: radius.sm };
  return (
    <Image
      source={fileAddress(path)}
      recyclingKey={path}
      onError={() => setBrokenUrl(photoUrl)}
      style={[styles.picture, shape, style]}
      accessibilityLabel=""
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.hairline },
  wide: { width: '100%', aspectRatio: 9 / 5 },
});
