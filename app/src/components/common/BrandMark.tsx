import { Image } from 'expo-image';
import mark from '../../../assets/mark.png';

export function BrandMark({ size = 88 }: { size?: number }) {
  return <Image source={mark} style={{ width: size, height: size }} accessibilityLabel="" aria-hidden />;
}
