import { ring, spokenPhone, write } from '@/helpers/links';
import Row from './Row';

/** Rows that call or email on a tap. */
export default function Contact({ name, phone, email }) {
  return (
    <>
      {Boolean(phone) && (
        <Row role="link" icon="call" end={null} title={name} detail={spokenPhone(phone)} onPress={() => ring(phone)} />
      )}
      {Boolean(email) && (
        <Row role="link" icon="mail" end={null} title={name} detail={email} onPress={() => write(email)} />
      )}
    </>
  );
}
