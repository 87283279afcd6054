import { router, useLocalSearchParams } from 'expo-router';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SCHOOL_TYPES } from '@rules/catalogue';
import { schoolForm } from '@rules/forms';
import { LIMITS } from '@rules/limits';
import { findPostcode } from '@rules/postcodes';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ChipsField, { optionsOf } from '@/components/form/ChipsField';
import { Pair, useFormField } from '@/components/form/Field';
import Form, { LeaveGuard, Submit } from '@/components/form/Form';
import PlaceSheet from '@/components/form/PlaceSheet';
import TextField, { FIGURES } from '@/components/form/TextField';
import Loaded from '@/components/Loaded';
import Screen, { Body, Footer } from '@/components/Screen';
import {
  useCreateSchoolMutation,
  useEditSchoolMutation,
  useLazyPlacesQuery,
  useSchoolQuery,
} from '@/context/school-api';
import { showDone } from '@/context/toast';
import { goBack } from '@/helpers/destinations';

const BLANK = { name: '', type: null, address: '', lat: '', lng: '', procedures: '', contacts: [] };

function WhereFields() {
  const { values, initialValues, setValues } = useFormikContext();
  const [findPlaces] = useLazyPlacesQuery();
  const [placed, setPlaced] = useState({ postcode: findPostcode(initialValues.address) });
  const [searching, setSearching] = useState(false);
  const moveTo = ({ lat, lng }) => setValues((latest) => ({ ...latest, lat, lng }));

  async function fillFromPostcode() {
    const postcode = findPostcode(values.address);
    if (!postcode || postcode === placed.postcode) return;
    const [place] = (await findPlaces(postcode)).data?.items ?? [];
    if (place) moveTo(place);
    setPlaced({
      postcode,
      hint: place
        ? `The coordinates are those of ${postcode}.`
        : `${postcode} could not be placed. Type the coordinates, or find a town.`,
    });
  }

  return (
    <>
      <TextField
        name="address"
        label="Address"
        hint={placed.hint ?? 'With a postcode, the coordinates fill in.'}
        onBlur={fillFromPostcode}
      />
      <Pair>
        <TextField half name="lat" label="Latitude" {...FIGURES} />
        <TextField half name="lng" label="Longitude" {...FIGURES} />
      </Pair>
      <Button small look="plain" icon="search" title="Find a postcode or town" onPress={() => setSearching(true)} />
      {searching && <PlaceSheet title="Where is the school?" onPick={moveTo} onClose={() => setSearching(false)} />}
    </>
  );
}

function ContactCards() {
  const { value: contacts, set } = useFormField('contacts');
  return (
    <>
      {contacts.map((contact, index) => (
        <Card key={index} title={`Contact ${index + 1}`}>
          <TextField name={`contacts[${index}].role`} label="Role" />
          <TextField name={`contacts[${index}].phone`} label="Phone" inputMode="tel" />
          <TextField name={`contacts[${index}].email`} label="Email" inputMode="email" autoCapitalize="none" />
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
        onPress={() => set([...contacts, { role: '', phone: '', email: '' }])}
      />
    </>
  );
}

function SchoolForm({ school }) {
  const dispatch = useDispatch();
  const [create] = useCreateSchoolMutation();
  const [edit] = useEditSchoolMutation();

  async function submit(values) {
    const saved = await (school.id ? edit({ ...values, id: school.id }) : create(values)).unwrap();
    dispatch(showDone('School saved'));
    if (school.id) goBack();
    else router.replace(`/school/${saved.id}`);
  }

  return (
    <Form schema={schoolForm} initialValues={school} onSubmit={submit}>
      <LeaveGuard />
      <Body>
        <Card>
          <TextField name="name" label="Name" autoCapitalize="words" />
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
      {id ? <Loaded query={query}>{(school) => <SchoolForm school={school} />}</Loaded> : <SchoolForm school={BLANK} />}
    </Screen>
  );
}
