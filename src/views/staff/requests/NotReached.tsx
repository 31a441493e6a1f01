import { Fragment } from 'react';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { dial } from '../../../store/device/links';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';

/** Each person whom this request's news has not reached, with the way to call them. */
export function NotReached({ request: { unreached, notReached, consumer } }: { request: KnownRequest }) {
  const text = staffText.desk;
  if (!unreached || !notReached) return null;
  const people = notReached.drivers.map(({ name, phone }) => ({
    phone,
    message: text.stopUnreached(name || phone),
    label: text.call(name || phone),
  }));
  if (notReached.consumer && consumer)
    people.push({ phone: consumer.mobile, message: text.unreached, label: text.call(consumer.name) });

  return people.map(({ phone, message, label }) => (
    <Fragment key={message}>
      <Notice message={message} />
      <Button kind="secondary" icon="phone" label={label} onPress={() => dial(phone)} />
    </Fragment>
  ));
}
