import Sheet from '../Sheet';
import Text from '../Text';
import Form, { Submit } from './Form';
import TextField from './TextField';

/** A sheet that asks for one note before it acts. `fixed` holds the rest of what `schema` needs. */
export default function NoteSheet({
  title,
  message,
  schema,
  fixed,
  name = 'note',
  label,
  action,
  look,
  onSubmit,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Form
        schema={schema}
        initialValues={{ ...fixed, [name]: '' }}
        onSubmit={(values) => onSubmit(values).then(onClose)}
      >
        {Boolean(message) && <Text>{message}</Text>}
        {children}
        <TextField name={name} label={label} multiline />
        <Submit guard title={action} look={look} />
      </Form>
    </Sheet>
  );
}
