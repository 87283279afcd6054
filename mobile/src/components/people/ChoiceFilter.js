import { useState } from 'react';
import { Filter } from '../Chip';
import { Chips } from '../form/ChipsField';
import Sheet from '../Sheet';

/** Narrows a list to one of `options`, chosen in a sheet. Another tap clears it. */
export default function ChoiceFilter({ label, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const [, chosen] = options.find(([each]) => each === value) ?? [];
  function pick(next) {
    onChange(next);
    setOpen(false);
  }
  return (
    <>
      <Filter title={chosen ?? label} chosen={Boolean(chosen)} onPress={() => (chosen ? pick() : setOpen(true))} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Chips label={label} options={options} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
