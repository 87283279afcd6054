import { useState } from 'react';
import { usePlaceDataQuery, usePlacesQuery } from '@/context/school-api';
import { whereAmI } from '@/device/location';
import { useSearch } from '@/hooks/useSettled';
import Loaded from '../Loaded';
import Notice from '../Notice';
import Row from '../Row';
import { Body } from '../Screen';
import Sheet from '../Sheet';
import Text from '../Text';
import { SearchBox } from './TextField';

export function Credits() {
  return usePlaceDataQuery().data?.credits.map((credit) => (
    <Text key={credit} kind="small" muted>
      {credit}
    </Text>
  ));
}

/** Finds a place by postcode, by town or by the phone's location, and gives `onPick` its `{label, lat, lng}`. */
export default function PlaceSheet({ title, onPick, onClose }) {
  const { search, ...typing } = useSearch();
  const query = usePlacesQuery(search, { skip: !search });
  const [problem, setProblem] = useState(null);

  function pick({ label, lat, lng }) {
    onPick({ label, lat, lng });
    onClose();
  }
  const pickHere = () =>
    whereAmI().then(
      (here) => pick({ ...here, label: `Near ${here.lat.toFixed(3)}, ${here.lng.toFixed(3)}` }),
      (error) => setProblem(error.message),
    );

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Body>
        <SearchBox label="Postcode or town" autoFocus {...typing} />
        {Boolean(search) && (
          <Loaded query={query}>
            {({ items, notice }) =>
              items.length ? (
                items.map((place) => (
                  <Row
                    key={`${place.label}${place.lat}`}
                    icon="location"
                    title={place.label}
                    onPress={() => pick(place)}
                  />
                ))
              ) : (
                <Notice title={notice ?? 'No town has that name. Try a larger one nearby'} />
              )
            }
          </Loaded>
        )}
        <Row icon="navigate" title="Use my location" onPress={pickHere} />
        {problem && <Notice title={problem} />}
        <Credits />
      </Body>
    </Sheet>
  );
}
