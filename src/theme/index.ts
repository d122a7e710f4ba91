export * from './palettes';
export * from './themeHooks';
export * from './tokens';
