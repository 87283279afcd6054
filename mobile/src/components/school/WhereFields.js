import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { findPostcode } from '@rules/postcodes';
import { useLazyPlacesQuery } from '@/context/school-api';
import { isSame } from '@/helpers/merging';
import Button from '../Button';
import { Pair } from '../form/Field';
import { useBeforeSubmit } from '../form/pending';
import PlaceSheet from '../form/PlaceSheet';
import TextField, { FIGURES } from '../form/TextField';

const isAt = (a, b) => isSame([a.lat, a.lng], [b.lat, b.lng]);

/** A school's address and position. A new postcode moves it, and Save waits for that. */
export default function WhereFields() {
  const { values, base, setValues } = useFormikContext();
  const [findPlaces] = useLazyPlacesQuery();
  const [hint, setHint] = useState('With a postcode, the coordinates fill in.');
  const [searching, setSearching] = useState(false);
  const lookup = useRef(null);
  const lastPlace = useRef(null);
  const warnedOf = useRef(null);
  const postcode = findPostcode(values.address);

  async function lookUp() {
    const { data } = await findPlaces(postcode);
    if (lookup.current?.postcode !== postcode) return undefined;
    const [place] = data?.items ?? [];
    lookup.current.unanswered = !data;
    if (!place) {
      setHint(`${postcode} could not be placed. Type the coordinates, or find a town.`);
      return 'unplaced';
    }
    lastPlace.current = place;
    // Coordinates typed in the meantime stand.
    await setValues((latest) => (isAt(latest, values) ? { ...latest, lat: place.lat, lng: place.lng } : latest));
    setHint(`The coordinates are those of ${postcode}.`);
    return 'placed';
  }

  function follow() {
    const last = lookup.current ?? { postcode: findPostcode(base.address) };
    if (!postcode) return undefined;
    if (postcode === last.postcode && !(last.unanswered && isLeftBehind())) return last.outcome;
    lookup.current = { postcode, outcome: lookUp() };
    return lookup.current.outcome;
  }

  /** Whether the coordinates are still those of an earlier address. */
  function isLeftBehind() {
    return values.lat !== '' && [base, lastPlace.current].some((place) => place && isAt(values, place));
  }

  useBeforeSubmit(async () => {
    if ((await follow()) !== 'unplaced' || !isLeftBehind() || warnedOf.current === postcode) return;
    warnedOf.current = postcode;
    throw new Error(`${postcode} could not be placed, so the school has not moved. Check its coordinates, then save`);
  });

  return (
    <>
      <TextField name="address" label="Address" hint={hint} onBlur={follow} />
      <Pair>
        <TextField half name="lat" label="Latitude" {...FIGURES} />
        <TextField half name="lng" label="Longitude" {...FIGURES} />
      </Pair>
      <Button small look="plain" icon="search" title="Find a postcode or town" onPress={() => setSearching(true)} />
      {searching && (
        <PlaceSheet
          title="Where is the school?"
          onPick={({ lat, lng }) => setValues((latest) => ({ ...latest, lat, lng }))}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
