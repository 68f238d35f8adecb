import type { CanvasKit } from 'canvaskit-wasm';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Drawing, Shape } from './drawing';

let loading: Promise<CanvasKit | undefined> | undefined;

/** Skia arrives with the first chart. If it cannot, the labels stand alone and the next chart tries again. */
function loadSkia() {
  loading ??= import('canvaskit-wasm/full')
    .then(({ default: start }) => start({ locateFile: (file) => `/app/${file}` }))
    .catch(() => (loading = undefined));
  return loading;
}

/** A software surface needs no WebGL, of which browsers allow few contexts and some phones none. */
function draw(skia: CanvasKit, element: HTMLCanvasElement, shapes: Shape[], scale: number) {
  const surface = skia.MakeSWCanvasSurface(element);
  if (!surface) return;
  const canvas = surface.getCanvas();
  canvas.clear(skia.TRANSPARENT);
  canvas.scale(scale, scale);
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(skia.StrokeCap.Round);
  paint.setStrokeJoin(skia.StrokeJoin.Round);
  for (const { path, color, stroke } of shapes) {
    const outline = skia.Path.MakeFromSVGString(path);
    if (!outline) continue;
    paint.setColor(skia.parseColorString(color));
    paint.setStyle(stroke ? skia.PaintStyle.Stroke : skia.PaintStyle.Fill);
    paint.setStrokeWidth(stroke ?? 0);
    canvas.drawPath(outline, paint);
    outline.delete();
  }
  surface.flush();
  paint.delete();
  surface.dispose();
}

export function ShapeCanvas({ width, height, shapes }: Drawing) {
  const element = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();

  useEffect(() => {
    void loadSkia().then((skia) => skia && element.current && draw(skia, element.current, shapes, scale));
  }, [shapes, scale, width, height]);

  return (
    <canvas
      ref={element}
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      style={{ width, height }}
      aria-hidden
    />
  );
}
