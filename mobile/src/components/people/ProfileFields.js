import { SUBJECTS, TRANSPORT_MODES } from '@rules/catalogue';
import { profileInWords, yearsInWords } from '@rules/profiles';
import Card from '../Card';
import ChipsField, { optionsOf } from '../form/ChipsField';
import PickerField from '../form/PickerField';
import TextField from '../form/TextField';
import { AreasCard, HomeField } from './PlaceFields';
import YearGroupsField from './YearGroupsField';

export const PROFILE_LABELS = {
  subjects: 'Subjects',
  year_groups: ['Year groups', (profile) => yearsInWords(profile.year_groups)],
  home_lat: ['Home', (profile) => profileInWords(profile).Home],
  transport_mode: ['Travel', (profile) => TRANSPORT_MODES[profile.transport_mode]],
  max_travel_min: 'Longest journey (minutes)',
  preferred_areas: 'Preferred areas',
};

/** A profile's form, for its teacher or, with `theirs`, for a coordinator. */
export default function ProfileFields({ theirs }) {
  const who = theirs ? 'they' : 'you';
  return (
    <>
      <Card title={`What ${who} teach`}>
        <PickerField many name="subjects" label="Subjects" options={optionsOf(SUBJECTS)} />
        <YearGroupsField />
      </Card>
      <Card title="Travel">
        <HomeField question={`Where do ${who} live?`} />
        <ChipsField name="transport_mode" label={`How ${who} travel`} options={optionsOf(TRANSPORT_MODES)} />
        <TextField
          name="max_travel_min"
          label="Longest journey (minutes)"
          hint="From 15 to 120, one way."
          inputMode="numeric"
        />
      </Card>
      <AreasCard />
    </>
  );
}
