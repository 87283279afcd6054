import { useMarkToldMutation } from '@/context/desk-api';
import { ring, spokenPhone } from '@/helpers/links';
import Button from '../Button';
import Notice from '../Notice';
import { useUrgency } from './status';

const NEWS = {
  booked: 'a booking',
  cancelled: 'a cancellation',
  changed: 'a change',
  released: 'that they were released',
};

export const unopenedTitle = ({ name, kind }) => `${name} has not seen ${NEWS[kind]}`;

/** A teacher who might miss a job, or travel to one that is off or has moved. */
export default function Unopened({ notice }) {
  const { id, phone, body } = notice;
  const tone = useUrgency()(notice);
  const [markTold] = useMarkToldMutation();
  return (
    <Notice tone={tone} icon="call" title={unopenedTitle(notice)} detail={body}>
      {Boolean(phone) && (
        <Button
          small
          role="link"
          look={tone === 'bad' ? 'danger' : 'main'}
          title={`Call ${spokenPhone(phone)}`}
          onPress={() => ring(phone)}
        />
      )}
      <Button guard small online look="plain" title="I have told them" onPress={() => markTold({ id }).unwrap()} />
    </Notice>
  );
}
