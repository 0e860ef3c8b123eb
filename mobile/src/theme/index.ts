export * from './fontScale';
export * from './paletteContext';
export * from './palettes';
export * from './scales';
