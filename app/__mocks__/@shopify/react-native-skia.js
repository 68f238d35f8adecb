// Skia is native code. In tests its elements are plain hosts, whose props show what would be drawn.
export const Canvas = 'Canvas';
export const Path = 'Path';
