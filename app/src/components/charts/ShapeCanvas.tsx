import { Canvas, Path } from '@shopify/react-native-skia';
import type { Drawing } from './drawing';

export function ShapeCanvas({ width, height, shapes }: Drawing) {
  return (
    <Canvas style={{ width, height }} colorSpace="srgb" pointerEvents="none">
      {shapes.map(({ path, color, stroke }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          style={stroke ? 'stroke' : 'fill'}
          strokeWidth={stroke}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </Canvas>
  );
}
