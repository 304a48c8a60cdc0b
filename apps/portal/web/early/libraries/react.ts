import { Fragment } from 'preact';

export { Component, createContext } from 'preact';
export * from 'preact/hooks';

export const Suspense = Fragment;

/** Stands for a screen or part whose code comes only with the app. */
function Later(): null {
  return null;
}

export const lazy = (): typeof Later => Later;
