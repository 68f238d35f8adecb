import { Image } from 'expo-image';

export function BrandMark({ size = 88 }: { size?: number }) {
  return (
    <Image
      source={require('../../../assets/mark.png')}
      style={{ width: size, height: size }}
      accessibilityLabel=""
      aria-hidden
    />
  );
}
