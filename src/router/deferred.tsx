import once from 'lodash/once';
import { use, type ComponentProps, type ComponentType } from 'react';

type Parts = typeof import('./deferredParts');

const RETRY_MS = 2000;

/** A browser that loses its network right after start-up gets the rest when that returns. */
async function download(): Promise<Parts> {
  try {
    return await import('./deferredParts');
  } catch {
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    return download();
  }
}

const loadParts = once(download);

/**
 * Like `lazy`, but all parts share one promise. Once any has loaded, the others
 * draw at once, where `lazy` would suspend each for its first 300 ms.
 */
export function deferred<Name extends keyof Parts>(name: Name) {
  type Props = ComponentProps<Parts[Name]> & object;

  return function Deferred(props: Props) {
    const Part = use(loadParts())[name] as ComponentType<Props>;
    return <Part {...props} />;
  };
}
