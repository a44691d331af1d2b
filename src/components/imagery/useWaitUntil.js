import { useEffect, useRef } from 'react';

/** Returns a function whose promise resolves once `condition` is true or the component unmounts. */
const useWaitUntil = condition => {
  const promiseRef = useRef(null);

  useEffect(() => {
    if (condition) {
      return undefined;
    }
    let resolvePromise;
    promiseRef.current = new Promise(resolve => {
      resolvePromise = resolve;
    });
    return resolvePromise;
  }, [condition]);

  return async () => promiseRef.current;
};

export default useWaitUntil;
