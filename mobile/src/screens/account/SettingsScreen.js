import { router } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import AlertSettings from '@/components/AlertSettings';
import Card from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import Contact from '@/components/Contact';
import { Credits } from '@/components/form/PlaceSheet';
import OwnEmail from '@/components/mail/OwnEmail';
import Notice from '@/components/Notice';
import Coordinators from '@/components/people/Coordinators';
import OwnClearance from '@/components/people/OwnClearance';
import Row from '@/components/Row';
import Screen, { Body } from '@/components/Screen';
import { signOut } from '@/context/lifecycle';
import { spokenPhone } from '@/helpers/links';
import { SERVER_URL } from '@/helpers/server-address';
import { palette } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import PasswordLinkSheet from '../coordinator/PasswordLinkSheet';
import PhoneSheet from './PhoneSheet';

const ROLES = { applicant: 'Applicant', teacher: 'Teacher', coordinator: 'Coordinator' };

const openManual = (role) =>
  Linking.openURL(`${SERVER_URL}/help/${role === 'coordinator' ? 'coordinators' : 'teachers'}`);

export default function SettingsScreen({ home }) {
  const me = useMe();
  const confirm = useConfirm();
  const [resetting, setResetting] = useState(false);
  const [renumbering, setRenumbering] = useState(false);
  const hasDrafts = useSelector((state) => Object.keys(state.drafts).length > 0);

  async function leave() {
    const question = {
      title: 'Sign out and lose your draft?',
      message: 'You have a draft that has not been sent. Signing out removes it from this device.',
      yes: 'Sign out anyway',
    };
    if (!hasDrafts || (await confirm(question))) await signOut();
  }

  return (
    <Screen home={home} roomy={false} title="Settings">
      <Body>
        <AlertSettings />
        {me.role === 'coordinator' && (
          <Card>
            <Row
              icon="sunny"
              title="Holidays"
              detail="Half-terms and other days when schools are shut"
              onPress={() => router.push('/holidays')}
            />
            <Row
              icon="key"
              title="Reset someone’s password"
              detail="Make a one-time link for an applicant or teacher"
              onPress={() => setResetting(true)}
            />
            {resetting && <PasswordLinkSheet onClose={() => setResetting(false)} />}
          </Card>
        )}
        {me.role === 'coordinator' && <Coordinators />}
        <Card title="Account">
          <Row icon="person" title={me.name ?? ROLES[me.role]} detail={me.email} />
          <OwnEmail />
          {me.role === 'teacher' && (
            <Row
              icon="call"
              title="Your phone number"
              detail={spokenPhone(me.phone ?? 'None yet')}
              onPress={() => setRenumbering(true)}
            />
          )}
          {renumbering && <PhoneSheet onClose={() => setRenumbering(false)} />}
          <OwnClearance />
          <Row guard icon="log-out" title="Sign out" onPress={leave} />
          <Row
            icon="trash"
            title="Delete account"
            color={palette.redDeep}
            onPress={() => router.push('/delete-account')}
          />
        </Card>
        <Card title="About">
          <Row icon="help-circle" title="How to use this app" onPress={() => openManual(me.role)} />
          <Row icon="business" title={me.agency.name} detail="Your agency" />
          <Contact {...me.agency} name="Coordinator" />
          {me.role === 'coordinator' && !me.agency.phone && !me.agency.email && (
            <Notice
              title="Applicants and teachers have no one to contact"
              detail="Ask whoever runs the server to set AGENCY_PHONE or AGENCY_EMAIL."
            />
          )}
          {me.role !== 'applicant' && <Credits />}
        </Card>
      </Body>
    </Screen>
  );
}
