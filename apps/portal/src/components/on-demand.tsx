import { type ComponentType, lazy, type ReactNode, useState } from 'react';

/** The parts that the loaded code has declared and that have not been asked for ahead of use. */
export const partsToLoad: (() => Promise<unknown>)[] = [];

/**
 * React's `lazy`, for a screen or part that can also be loaded ahead. It then draws at once, where
 * `lazy` would still show its fallback, and keep it for 300 ms.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): (props: Props) => ReactNode {
  const Lazy = lazy(load) as ComponentType<Props>;
  let Loaded: ComponentType<Props> | undefined;
  partsToLoad.push(async () => (Loaded = (await load()).default));
  return function OnDemand(props: Props): ReactNode {
    // A change of component would lose what the part holds.
    const [Part] = useState(() => Loaded ?? Lazy);
    return <Part {...props} />;
  };
}
