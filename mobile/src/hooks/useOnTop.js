import { useLayoutEffect, useState } from 'react';

const layers = [];
const tellAll = () => layers.forEach((setOnTop) => setOnTop(setOnTop === layers.at(-1)));

/** Whether this is the last to have mounted of the components that ask. */
export function useOnTop() {
  const [onTop, setOnTop] = useState(false);
  useLayoutEffect(() => {
    layers.push(setOnTop);
    tellAll();
    return () => {
      layers.splice(layers.indexOf(setOnTop), 1);
      tellAll();
    };
  }, []);
  return onTop;
}
