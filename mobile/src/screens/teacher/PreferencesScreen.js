import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { profileForm } from '@rules/forms';
import Form, { Submit } from '@/components/form/Form';
import Loaded from '@/components/Loaded';
import ConfirmEmail from '@/components/mail/ConfirmEmail';
import Notice from '@/components/Notice';
import ProfileFields, { PROFILE_LABELS } from '@/components/people/ProfileFields';
import Screen, { Body, Footer } from '@/components/Screen';
import { CLEAR_OF_TABS } from '@/components/TabBar';
import { preferencesOf } from '@/context/profiles';
import { useProfileQuery, useSaveProfileMutation } from '@/context/teacher-api';
import { showDone } from '@/context/toast';
import { useRefetchOnReturn } from '@/hooks/useInFront';
import { SettingsButton } from '../applicant/ApplicationScreen';
import FavouritesCard from './FavouritesCard';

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
            labels={PROFILE_LABELS}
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
                  <ProfileFields />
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
