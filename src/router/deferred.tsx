import once from 'lodash/once';
import { use, type ComponentProps, type ComponentType } from 'react';

type Parts = typeof import('./deferredParts');

const loadParts = once(async () => import('./deferredParts'));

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
