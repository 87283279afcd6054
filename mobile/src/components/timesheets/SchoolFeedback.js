import { StyleSheet, View } from 'react-native';
import { formatDate } from '@rules/time';
import { countOf } from '@rules/wording';
import { itemsOf } from '@/context/api';
import { useSchoolFeedbackInfiniteQuery } from '@/context/timesheet-api';
import { palette } from '@/helpers/theme';
import Button from '../Button';
import Card from '../Card';
import Loaded from '../Loaded';
import { Wrap } from '../Row';
import Tag from '../Tag';
import Text from '../Text';
import Rating from './Rating';
import { nameOn } from './wording';

function Summary({ count, average, low }) {
  if (!count) return <Text muted>No teacher has rated this school yet.</Text>;
  return (
    <Wrap>
      <Text kind="strong">{`${average} of 5, from ${countOf(count, 'rating')}`}</Text>
      {low > 0 && <Tag tone="bad" icon="warning">{`${low} low`}</Tag>}
    </Wrap>
  );
}

/** What teachers said of a school, for coordinators. */
export default function SchoolFeedback({ schoolId }) {
  const query = useSchoolFeedbackInfiniteQuery({ id: schoolId, limit: 5 });
  return (
    <Card title="Feedback">
      <Loaded query={query}>{({ pages }) => <Summary {...pages[0]} />}</Loaded>
      {itemsOf(query.currentData).map((feedback) => (
        <View key={feedback.id} style={styles.entry}>
          <Wrap>
            <Rating rating={feedback.rating} />
            <Text kind="small" muted>{`${nameOn(feedback)} · ${formatDate(feedback.date)}`}</Text>
          </Wrap>
          {Boolean(feedback.comment) && <Text>{feedback.comment}</Text>}
        </View>
      ))}
      {query.hasNextPage && (
        <Button online small look="plain" title="Earlier feedback" onPress={() => query.fetchNextPage()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6, paddingTop: 12, borderTopWidth: 1, borderColor: palette.line },
});
