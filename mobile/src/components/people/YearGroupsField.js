import { YEAR_GROUPS } from '@rules/catalogue';
import { KEY_STAGES } from '@rules/key-stages';
import Chip from '../Chip';
import Field, { useFormField } from '../form/Field';
import PickerField from '../form/PickerField';
import { Wrap } from '../Row';

/** Year groups, a key stage at a time or one by one. */
export default function YearGroupsField() {
  const { value, set } = useFormField('year_groups');
  return (
    <>
      <Field label="Key stages">
        <Wrap role="group" aria-label="Key stages">
          {Object.entries(KEY_STAGES).map(([title, years]) => {
            const chosen = years.every((year) => value.includes(year));
            const others = value.filter((year) => !years.includes(year));
            const toggle = () => set(chosen ? others : [...others, ...years].sort((a, b) => a - b));
            return <Chip key={title} role="checkbox" title={title} chosen={chosen} onPress={toggle} />;
          })}
        </Wrap>
      </Field>
      <PickerField many name="year_groups" label="Year groups" options={[...YEAR_GROUPS.entries()]} />
    </>
  );
}
