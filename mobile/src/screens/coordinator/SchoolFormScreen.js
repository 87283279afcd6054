import { router, useLocalSearchParams } from 'expo-router';
import { useDispatch } from 'react-redux';
import { SCHOOL_TYPES } from '@rules/catalogue';
import { schoolForm } from '@rules/forms';
import { LIMITS } from '@rules/limits';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ChipsField, { optionsOf } from '@/components/form/ChipsField';
import { useFormField } from '@/components/form/Field';
import Form, { LeaveGuard, Submit } from '@/components/form/Form';
import TextField from '@/components/form/TextField';
import Loaded from '@/components/Loaded';
import SimilarSchool from '@/components/school/SimilarSchool';
import WhereFields from '@/components/school/WhereFields';
import Screen, { Body, Footer } from '@/components/Screen';
import Toggle from '@/components/Toggle';
import { useCreateSchoolMutation, useEditSchoolMutation, useSchoolQuery } from '@/context/school-api';
import { showDone } from '@/context/toast';
import { goBack } from '@/helpers/destinations';
import { spokenPhone } from '@/helpers/links';
import { pick } from '@/helpers/merging';

const BLANK = { name: '', type: null, address: '', lat: '', lng: '', procedures: '', contacts: [] };

const position = ({ lat, lng }) => `${lat}, ${lng}`;
const inWords = (contact) => ({ ...contact, confirmations: contact.confirmations && '(confirmations)' });
const LABELS = {
  name: 'Name',
  type: ['Type', ({ type }) => SCHOOL_TYPES[type]],
  address: 'Address',
  lat: ['Position', position],
  lng: ['Position', position],
  procedures: 'Procedures',
  contacts: ['Contacts', ({ contacts }) => contacts.map(inWords)],
};

const valuesOf = (school) => ({
  ...pick(school, ['revision', ...Object.keys(BLANK)]),
  contacts: school.contacts.map(({ role, phone, email, confirmations = false }) => ({
    role,
    phone: spokenPhone(phone ?? ''),
    email,
    confirmations,
  })),
});

function ConfirmationsField({ name }) {
  const { value, set } = useFormField(name);
  return (
    <Toggle
      title="Send confirmations"
      detail="Emails them who is coming, and that teacher’s checks"
      value={value}
      onChange={set}
    />
  );
}

function ContactCards() {
  const { value: contacts, set } = useFormField('contacts');
  return (
    <>
      {contacts.map((contact, index) => (
        <Card key={index} title={`Contact ${index + 1}`}>
          <TextField name={`contacts[${index}].role`} label="Role" />
          <TextField
            name={`contacts[${index}].phone`}
            label="Phone"
            hint="With any extension, as in 01632 960100 ext 204."
          />
          <TextField name={`contacts[${index}].email`} label="Email" inputMode="email" autoCapitalize="none" />
          <ConfirmationsField name={`contacts[${index}].confirmations`} />
          <Button
            small
            look="plain"
            icon="trash-outline"
            title="Remove contact"
            onPress={() => set(contacts.filter((other) => other !== contact))}
          />
        </Card>
      ))}
      <Button
        look="plain"
        icon="add"
        title="Add a contact"
        disabled={contacts.length >= LIMITS.contacts}
        onPress={() => set([...contacts, { role: '', phone: '', email: '', confirmations: false }])}
      />
    </>
  );
}

function SchoolForm({ school }) {
  const dispatch = useDispatch();
  const [create] = useCreateSchoolMutation();
  const [edit] = useEditSchoolMutation();

  async function submit(values, { headers }) {
    const saved = await (school.id ? edit({ ...values, id: school.id }) : create({ ...values, headers })).unwrap();
    dispatch(showDone('School saved'));
    if (school.id) goBack();
    else router.replace(`/school/${saved.id}`);
  }

  return (
    <Form schema={schoolForm} initialValues={valuesOf(school)} labels={LABELS} onSubmit={submit}>
      <LeaveGuard />
      <Body>
        <Card>
          <TextField name="name" label="Name" autoCapitalize="words" />
          {!school.id && <SimilarSchool />}
          <ChipsField name="type" label="Type" options={optionsOf(SCHOOL_TYPES)} />
          <WhereFields />
          <TextField
            name="procedures"
            label="Procedures (optional)"
            hint="Signing in, parking, safeguarding."
            multiline
          />
        </Card>
        <ContactCards />
      </Body>
      <Footer>
        <Submit title="Save school" />
      </Footer>
    </Form>
  );
}

export default function SchoolFormScreen() {
  const { id } = useLocalSearchParams();
  const query = useSchoolQuery(id, { skip: !id });
  return (
    <Screen title={id ? 'Edit school' : 'Add a school'}>
      {id ? (
        <Loaded fresh query={query}>
          {(school) => <SchoolForm school={school} />}
        </Loaded>
      ) : (
        <SchoolForm school={BLANK} />
      )}
    </Screen>
  );
}
