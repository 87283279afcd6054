import { decode } from '@googlemaps/polyline-codec';
import { useState } from 'react';
import { TRANSPORT_MODES } from '@rules/catalogue';
import { minutesOf } from '@rules/wording';
import { useTravelQuery } from '@/context/school-api';
import { whereAmI } from '@/device/location';
import { openInMaps } from '@/helpers/links';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { useRetry } from '@/hooks/useRetry';
import Button, { ButtonRow, WIDE } from '../Button';
import Card from '../Card';
import { Spinner } from '../EmptyState';
import { Chips } from '../form/ChipsField';
import Notice from '../Notice';
import { Fact } from '../Row';
import Text from '../Text';
import RouteMap from './RouteMap';

function Route({ travel: { minutes, estimated, mode, polyline }, from, onMode }) {
  const straight = estimated.includes(mode);
  const options = Object.entries(TRANSPORT_MODES).map(([each, title]) => [
    each,
    `${title}, ${minutesOf(minutes[each], estimated.includes(each))}`,
  ]);
  const caption = straight
    ? `A straight line from ${from}, not a road. Times marked “about” are estimates.`
    : `By road from ${from}. Road data © OpenStreetMap contributors.`;
  return (
    <>
      <Chips label="Way of travelling" options={options} value={mode} onChange={onMode} />
      <RouteMap line={decode(polyline, 5)} straight={straight} label={`Route to the school. ${caption}`} />
      <Text kind="small" muted>
        {caption}
      </Text>
    </>
  );
}

export default function Directions({ school }) {
  const hasHome = useMe().has_profile;
  const offline = useOffline();
  const [mode, setMode] = useState();
  const [here, setHere] = useState();
  const query = useTravelQuery({ id: school.id, mode, from: here }, { skip: !hasHome && !here });
  useRetry(query);

  const locate = async () => setHere(Object.values(await whereAmI()).join());

  function route() {
    if (query.isUninitialized) return null;
    if (offline || query.isError) return <Notice title="Travel time unavailable" />;
    if (!query.data) return <Spinner />;
    return <Route travel={query.data} from={here ? 'where you are' : 'your home'} onMode={setMode} />;
  }

  return (
    <Card title="Directions">
      <Fact icon="location-outline">{school.address}</Fact>
      {route()}
      <ButtonRow>
        {here && hasHome ? (
          <Button small look="plain" icon="home-outline" title="From home" style={WIDE} onPress={() => setHere()} />
        ) : (
          <Button small online look="plain" icon="navigate-outline" title="From here" style={WIDE} onPress={locate} />
        )}
        <Button
          small
          look="plain"
          icon="map-outline"
          title="Open in Maps"
          style={WIDE}
          onPress={() => openInMaps(school, query.data?.mode)}
        />
      </ButtonRow>
    </Card>
  );
}
