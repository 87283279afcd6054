import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { SUBJECTS, TRANSPORT_MODES, YEAR_GROUPS } from '@rules/catalogue';
import { profileForm } from '@rules/forms';
import Card from '@/components/Card';
import ChipsField, { optionsOf } from '@/components/form/ChipsField';
import Form, { Submit } from '@/components/form/Form';
import PickerField from '@/components/form/PickerField';
import TextField from '@/components/form/TextField';
import Loaded from '@/components/Loaded';
import ConfirmEmail from '@/components/mail/ConfirmEmail';
import Notice from '@/components/Notice';
import Screen, { Body, Footer } from '@/components/Screen';
import { CLEAR_OF_TABS } from '@/components/TabBar';
import { preferencesOf, useProfileQuery, useSaveProfileMutation } from '@/context/teacher-api';
import { showDone } from '@/context/toast';
import { useRefetchOnReturn } from '@/hooks/useInFront';
import { SettingsButton } from '../applicant/ApplicationScreen';
import FavouritesCard from './FavouritesCard';
import { AreasCard, HomeField } from './PlaceFields';
import YearGroupsField from './YearGroupsField';

const LABELS = {
  subjects: 'Subjects',
  year_groups: ['Year groups', (profile) => profile.year_groups.map((year) => YEAR_GROUPS[year])],
  home_lat: ['Home', (profile) => profile.home_label ?? `${profile.home_lat}, ${profile.home_lng}`],
  transport_mode: ['How you travel', (profile) => TRANSPORT_MODES[profile.transport_mode]],
  max_travel_min: 'Longest journey (minutes)',
  preferred_areas: 'Preferred areas',
};

/** With `setup`, the first time through, before the teacher has tabs. */
export default function PreferencesScreen({ setup }) {
  const dispatch = useDispatch();
  const query = useProfileQuery();
  useRefetchOnReturn(query);
  const [save] = useSaveProfileMutation();

  async function submit(values) {
    await save(values).unwrap();
    dispatch(showDone('Preferences saved'));
    if (!setup) router.navigate('/jobs');
  }

  return (
    <Screen home title={setup ? 'Profile setup' : 'Preferences'} actions={setup && <SettingsButton />}>
      <Loaded fresh query={query}>
        {(profile) => (
          <Form
            draft="preferences"
            schema={profileForm}
            labels={LABELS}
            initialValues={preferencesOf(profile)}
            onSubmit={submit}
          >
            {({ dirty }) => (
              <>
                <Body>
                  {setup && (
                    <Notice
                      tone="news"
                      icon="checkmark-circle"
                      title="You are approved"
                      detail="Tell us what suits you, and we will send you the jobs that match."
                    />
                  )}
                  {setup && <ConfirmEmail />}
                  <Card title="What you teach">
                    <PickerField many name="subjects" label="Subjects" options={optionsOf(SUBJECTS)} />
                    <YearGroupsField />
                  </Card>
                  <Card title="Travel">
                    <HomeField hint="We could not place the postcode on your application. Choose your town, or use your location." />
                    <ChipsField name="transport_mode" label="How you travel" options={optionsOf(TRANSPORT_MODES)} />
                    <TextField
                      name="max_travel_min"
                      label="Longest journey (minutes)"
                      hint="From 15 to 120, one way."
                      inputMode="numeric"
                    />
                  </Card>
                  <AreasCard />
                  <FavouritesCard schools={profile.favourite_schools} />
                  {setup && <Submit title="Save and see jobs" />}
                </Body>
                {!setup && dirty && (
                  <Footer style={CLEAR_OF_TABS}>
                    <Submit title="Save preferences" />
                  </Footer>
                )}
              </>
            )}
          </Form>
        )}
      </Loaded>
    </Screen>
  );
}
