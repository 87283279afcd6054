import { useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { partialProfileForm } from '@rules/forms';
import Form, { LeaveGuard, Submit } from '@/components/form/Form';
import Loaded from '@/components/Loaded';
import ProfileFields, { PROFILE_LABELS } from '@/components/people/ProfileFields';
import Screen, { Body, Footer } from '@/components/Screen';
import Text from '@/components/Text';
import { useSaveTheirProfileMutation, useTeacherQuery, useTheirProfileQuery } from '@/context/people-api';
import { preferencesOf } from '@/context/profiles';
import { showDone } from '@/context/toast';
import { goBack } from '@/helpers/destinations';

export default function TeacherProfileScreen() {
  const dispatch = useDispatch();
  const { id } = useLocalSearchParams();
  const name = useTeacherQuery(id).currentData?.name;
  const [save] = useSaveTheirProfileMutation();

  async function submit(values) {
    await save({ ...values, id }).unwrap();
    dispatch(showDone('Profile saved', name));
    goBack();
  }

  return (
    <Screen title={name ?? 'Profile'}>
      <Loaded fresh query={useTheirProfileQuery(id)}>
        {(profile) => (
          <Form
            schema={partialProfileForm}
            labels={PROFILE_LABELS}
            initialValues={preferencesOf(profile)}
            onSubmit={submit}
          >
            <LeaveGuard />
            <Body>
              <Text kind="small">They are told what you change.</Text>
              <ProfileFields theirs />
            </Body>
            <Footer>
              <Submit title="Save profile" />
            </Footer>
          </Form>
        )}
      </Loaded>
    </Screen>
  );
}
