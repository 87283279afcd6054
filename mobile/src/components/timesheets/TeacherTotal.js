import { NAMELESS } from '@rules/claims';
import ListItem, { Cell } from '../ListItem';
import Tag from '../Tag';
import Text from '../Text';

export const idOfTeacher = (teacher) => teacher.user_id ?? 'deleted';

/** Draws `[words, tone]` pairs. */
export const Tags = ({ tags }) =>
  tags.map(([words, tone]) => (
    <Tag key={words} tone={tone}>
      {words}
    </Tag>
  ));

/** A teacher's line of Hours or of To pay. */
export default function TeacherTotal({ teacher, tags, onPress }) {
  return (
    <ListItem testID={`total-${idOfTeacher(teacher)}`} onPress={onPress}>
      <Cell share={2}>
        <Text kind="strong">{teacher.name ?? NAMELESS}</Text>
      </Cell>
      <Cell share={3}>
        <Text kind="small" muted>
          {teacher.email ?? 'Everyone who has deleted their account'}
        </Text>
      </Cell>
      <Cell share={6}>
        <Tags tags={tags} />
      </Cell>
    </ListItem>
  );
}
