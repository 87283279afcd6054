import { paymentOf } from '@rules/claims';
import Tag from '../Tag';

/** What each pay run has for one day. */
export default function Payments({ payments }) {
  return payments.map((payment, index) => (
    <Tag key={index} icon="cash-outline" tone={payment.mark && !payment.sent_at ? 'warn' : 'plain'}>
      {paymentOf(payment)}
    </Tag>
  ));
}
