// By its path: Vite's config loads this file too, and cannot load a package that is TypeScript.
export * from '../../../../packages/contract/src/palette';
