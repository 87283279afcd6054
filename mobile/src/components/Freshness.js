import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, type } from '@/helpers/theme';
import { useOffline } from '@/hooks/useOffline';
import Icon from './Icon';
import Text from './Text';

const Report = createContext(null);

/** Tells the screen that it is showing a query's data, and whether the last try to refresh that failed. */
export function useShowing(query, showing = Boolean(query.currentData)) {
  const report = use(Report);
  const id = useId();
  const state = showing && (query.error ? 'stale' : 'fresh');
  useEffect(() => {
    if (!state || !report) return undefined;
    report((all) => ({ ...all, [id]: state }));
    return () => report(({ [id]: _gone, ...rest }) => rest);
  }, [state, id, report]);
}

function wordsFor(offline, states) {
  if (offline) return states.length ? 'Offline — showing saved data' : 'Offline';
  return states.includes('stale') && 'Could not refresh — showing saved data';
}

/** Says, above `children`, when what they show may be out of date. Room is kept for that, so that nothing moves. */
export default function Freshness({ children }) {
  const [shown, report] = useState({});
  const offline = useOffline();
  const words = wordsFor(offline, Object.values(shown));
  return (
    <Report value={report}>
      <View style={styles.room}>
        {words && (
          <View role="status" style={styles.band}>
            <Icon name={offline ? 'cloud-offline' : 'alert-circle'} size={16} color={palette.ink} />
            <Text kind="smallStrong">{words}</Text>
          </View>
        )}
      </View>
      {children}
    </Report>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: type.smallStrong.lineHeight, marginBottom: 2 },
  band: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
    backgroundColor: palette.amber,
  },
});
