import { decode } from '@googlemaps/polyline-codec';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TRANSPORT_MODES } from '@rules/catalogue';
import { minutesOf } from '@rules/wording';
import { useTravelQuery } from '@/context/school-api';
import { whereAmI } from '@/device/location';
import { openInMaps } from '@/helpers/links';
import { palette } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { useRetry } from '@/hooks/useRetry';
import Button, { ButtonRow, WIDE } from '../Button';
import Card from '../Card';
import { Spinner } from '../EmptyState';
import Icon from '../Icon';
import { MODE_ICONS } from '../jobs/JobSummary';
import Notice from '../Notice';
import { Fact, Wrap } from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import RouteMap from './RouteMap';

function Mode({ mode, time, chosen, onPress }) {
  const color = chosen ? palette.paper : palette.ink;
  const title = TRANSPORT_MODES[mode];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={`${title}, ${time}`}
      style={[styles.mode, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Wrap>
        <Icon name={MODE_ICONS[mode]} color={color} />
        <Text kind="small" color={color}>
          {title}
        </Text>
      </Wrap>
      <Text kind="strong" color={color}>
        {time}
      </Text>
    </Touchable>
  );
}

function Route({ travel: { minutes, estimated, mode, polyline }, from, onMode }) {
  const straight = estimated.includes(mode);
  const caption = straight
    ? `A straight line from ${from}, not a road. Times marked “about” are estimates.`
    : `By road from ${from}. Road data © OpenStreetMap contributors.`;
  return (
    <>
      <Wrap role="radiogroup" aria-label="Way of travelling">
        {Object.keys(TRANSPORT_MODES).map((each) => (
          <Mode
            key={each}
            mode={each}
            time={minutesOf(minutes[each], estimated.includes(each))}
            chosen={each === mode}
            onPress={() => onMode(each)}
          />
        ))}
      </Wrap>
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
    if (offline || (query.isError && !query.isFetching)) {
      return (
        <Notice title="Travel time unavailable">
          <Button small look="plain" title="Try again" onPress={query.refetch} />
        </Notice>
      );
    }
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

const styles = StyleSheet.create({
  mode: { flexGrow: 1, minWidth: '48%', padding: 10, borderRadius: 12, backgroundColor: palette.field },
  chosen: { backgroundColor: palette.leafFill },
});
