import type { ListenForKeys } from './types';

export const hasShortcuts: boolean = true;

export const listenForKeys: ListenForKeys = (scope, onKey) => {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if ((event.target as Element).matches('input, textarea')) return;
    if (scope === 'page' && document.querySelector('[aria-modal]')) return;
    // A key that opens a form would otherwise be typed into its first field.
    if (onKey(event.key.toLowerCase())) event.preventDefault();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
};
