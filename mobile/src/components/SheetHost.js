import { createContext, Fragment, use, useCallback, useState } from 'react';

const Show = createContext(null);

/**
 * Gives `show((close) => <SomeSheet onClose={close} />)`. The sheet lives above the screens, so that it stays open when
 * the row that opened it leaves its list.
 */
export const useSheet = () => use(Show);

export default function SheetHost({ children }) {
  const [open, setOpen] = useState(null);
  const show = useCallback((draw) => setOpen((last) => ({ draw, key: (last?.key ?? 0) + 1 })), []);
  const close = () => setOpen((latest) => (latest === open ? null : latest));
  return (
    <Show value={show}>
      {children}
      {open && <Fragment key={open.key}>{open.draw(close)}</Fragment>}
    </Show>
  );
}
