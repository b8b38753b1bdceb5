import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  type ReactNode,
  use,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';

import {loadLibrary} from '../redux/features/app/startUp';
import {useAppDispatch, useAppSelector} from '../redux/hooks';

type Parts = typeof import('./deferredParts');

const RETRY_MS = 2000;

const PartsContext = createContext<Parts | null>(null);

/** Once the first screen is up, fetches the rest of the code and reads the rest of the data. */
export const DeferredProvider = ({children}: {children: ReactNode}): ReactElement => {
  const dispatch = useAppDispatch();
  const stage = useAppSelector((state) => state.app.stage);
  const failed = useAppSelector((state) => state.app.failure !== null);
  const [parts, setParts] = useState<Parts | null>(null);
  // A frame behind, so that the first screen is painted before any of this begins.
  const wanted = useDeferredValue(stage !== 'opening' || failed);

  useEffect(() => {
    if (wanted && stage === 'firstScreen' && !failed) void dispatch(loadLibrary());
  }, [dispatch, failed, stage, wanted]);

  useEffect(() => {
    if (!wanted) return undefined;
    let retry: ReturnType<typeof setTimeout>;
    const load = (): void =>
      void import('./deferredParts').then(setParts, () => {
        retry = setTimeout(load, RETRY_MS);
      });
    load();
    return () => clearTimeout(retry);
  }, [wanted]);

  return (
    <PartsContext value={stage === 'complete' || failed ? parts : null}>{children}</PartsContext>
  );
};

/** Stands for a deferred component. Unlike `lazy`, it shows a loaded one without suspending first. */
export const deferred = <Props extends object>(
  pick: (parts: Parts) => ComponentType<Props>,
  placeholder: ReactElement | null = null,
): ComponentType<Props> => {
  const Deferred = (props: Props): ReactElement | null => {
    const parts = use(PartsContext);
    return parts ? createElement(pick(parts), props) : placeholder;
  };
  return Deferred;
};
