import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Mounts children in a background render, so that content below the viewport does not delay the first paint. */
export function DeferredContent({ children }: Props): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
