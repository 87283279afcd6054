import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import Card from '../Card';
import Tag from '../Tag';
import Text from '../Text';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

/** Some of a file's rows, each `{row, name, message?, detail?, caution?}`. */
export default function ImportRows({ title, advice, rows }) {
  const [most, setMost] = useState(FIRST_ROWS);
  if (!rows.length) return null;
  return (
    <Card title={`${title} (${rows.length})`}>
      {Boolean(advice) && <Text>{advice}</Text>}
      {rows.slice(0, most).map(({ row, name, message, detail, caution }) => (
        <View key={row} style={styles.row}>
          <Text kind="strong">{name ? `Row ${row}: ${name}` : `Row ${row}`}</Text>
          {Boolean(message ?? detail) && (
            <Text selectable kind="small" muted={!message}>
              {message ?? detail}
            </Text>
          )}
          {Boolean(caution) && <Tag tone="warn">{caution}</Tag>}
        </View>
      ))}
      {rows.length > most && (
        <Button
          small
          look="plain"
          title="Show more"
          label={`Show more: ${title}`}
          onPress={() => setMost(most + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
