import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SUBJECTS, YEAR_GROUPS } from '@rules/catalogue';
import { pickLessonPlan } from '@/device/pickers';
import { palette } from '@/helpers/theme';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import { optionsOf } from '../form/ChipsField';
import Field, { useFormField } from '../form/Field';
import PickerField, { SheetField } from '../form/PickerField';
import SchoolSheet from '../form/SchoolSheet';
import TextField from '../form/TextField';
import Row from '../Row';

function SchoolField() {
  const { values, setValues } = useFormikContext();
  const { error } = useFormField('school_id');
  const pick = (school) => setValues({ ...values, school, school_id: school.id });
  return (
    <SheetField
      label="School"
      error={error}
      chosen={values.school?.name}
      sheet={(close) => <SchoolSheet onPick={pick} onClose={close} />}
    />
  );
}

export function LessonFields() {
  const { year_group, last_year_group } = useFormikContext().values;
  const years = [...YEAR_GROUPS.entries()];
  const later = years.filter(([year]) => year > (year_group ?? 0) || year === last_year_group);
  return (
    <Card>
      <SchoolField />
      <PickerField name="subject" label="Subject" options={optionsOf(SUBJECTS)} />
      <View style={styles.years}>
        <View style={styles.year}>
          <PickerField name="year_group" label="Year group" options={years} />
        </View>
        <View style={styles.year}>
          <PickerField name="last_year_group" label="Up to" options={[[null, 'Same year'], ...later]} />
        </View>
      </View>
    </Card>
  );
}

function PlanField() {
  const { value: plan, error, set } = useFormField('plan');
  const [refusal, setRefusal] = useState();
  async function choose() {
    setRefusal(undefined);
    await pickLessonPlan().then(
      (file) => file && set(file),
      (error) => setRefusal(error.message),
    );
  }
  if (!plan) {
    return (
      <Field label="Lesson plan (optional)" hint="A PDF, a picture, or a Word or PowerPoint file." error={refusal}>
        <Button small look="plain" icon="attach" title="Attach a lesson plan" onPress={choose} />
      </Field>
    );
  }
  return (
    <Field label="Lesson plan" error={error}>
      <Row icon="document-text" title={plan.name}>
        <IconButton
          icon="trash-outline"
          color={palette.redDeep}
          label="Remove the lesson plan"
          onPress={() => set(null)}
        />
      </Row>
    </Field>
  );
}

export const NoteFields = () => (
  <Card>
    <TextField name="notes" label="Notes (optional)" multiline />
    <PlanField />
  </Card>
);

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  year: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
