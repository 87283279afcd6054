import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { coordinatorForm } from '@rules/forms';
import { useAddCoordinatorMutation, useCoordinatorsQuery, useRemoveCoordinatorMutation } from '@/context/people-api';
import { showDone } from '@/context/toast';
import { palette } from '@/helpers/theme';
import { useMe } from '@/hooks/useMe';
import Button, { IconButton } from '../Button';
import Card from '../Card';
import { useConfirm } from '../Confirm';
import Form, { Submit } from '../form/Form';
import TextField, { THEIR_EMAIL } from '../form/TextField';
import Loaded from '../Loaded';
import Notice from '../Notice';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import LinkToSend from './LinkToSend';

function Colleague({ person: { id, name, email, joined }, onLink }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isMe = useMe().id === id;
  const [remove] = useRemoveCoordinatorMutation();
  const title = name ?? email;

  async function dismiss() {
    const message = 'They are signed out everywhere at once. Their name stays on what they decided.';
    if (!(await confirm({ title: `Remove ${title}?`, message, yes: 'Remove coordinator' }))) return;
    await remove({ id }).unwrap();
    dispatch(showDone('Coordinator removed', title));
  }

  return (
    <>
      <Row icon="person" title={isMe ? 'You' : title} detail={(isMe || name) && email}>
        {!isMe && (
          <IconButton icon="trash-outline" color={palette.redDeep} label={`Remove ${title}`} onPress={dismiss} />
        )}
      </Row>
      {!joined && (
        <Notice title={`${title} has no password yet`}>
          <Button small online look="plain" title="Make a new link" onPress={() => onLink({ email })} />
        </Notice>
      )}
    </>
  );
}

/** The office, for Settings. */
export default function Coordinators() {
  const [add, { data: link, reset }] = useAddCoordinatorMutation();
  const [adding, setAdding] = useState(false);
  const send = (values) => add(values).unwrap();
  function close() {
    setAdding(false);
    reset();
  }

  return (
    <Card title="Coordinators">
      <Loaded query={useCoordinatorsQuery()}>
        {({ items }) => items.map((person) => <Colleague key={person.id} person={person} onLink={send} />)}
      </Loaded>
      <Button small online look="plain" icon="add" title="Add a coordinator" onPress={() => setAdding(true)} />
      {(adding || link) && (
        <Sheet title={link ? 'Their link' : 'Add a coordinator'} onClose={close}>
          {link ? (
            <LinkToSend url={link.url}>
              {`Send this to ${link.email} only. It sets their password, and works once, within a day.`}
            </LinkToSend>
          ) : (
            <Form schema={coordinatorForm} initialValues={{ name: '', email: '' }} onSubmit={send}>
              <Text>They can see and do all that you can.</Text>
              <TextField name="name" label="Their name (optional)" autoCapitalize="words" autoComplete="off" />
              <TextField name="email" label="Their email address" {...THEIR_EMAIL} />
              <Submit title="Add coordinator" />
            </Form>
          )}
        </Sheet>
      )}
    </Card>
  );
}
