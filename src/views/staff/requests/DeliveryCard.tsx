import { useMemo, type ReactNode } from 'react';
import { Card, Fact } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import { useMapCity } from '../../../store/queries/places';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';
import { DeliveryFacts } from '../../shared/requests/requestCards';
import { useClassName } from '../lists/ClassLine';

function DeliveryMap({ request: { lat, lng } }: { request: KnownRequest }) {
  const pin = useMemo(() => ({ lat, lng }), [lat, lng]);
  return <PinMap city={useMapCity()} pin={pin} focus={pin} />;
}

/** What is to go where, and how near its last trip came. */
export function DeliveryCard({ request, children }: { request: KnownRequest; children: ReactNode }) {
  const text = staffText.trip;
  const className = useClassName(request.class);
  const { nearestMetres = null } = request;
  return (
    <Card>
      {className && <Fact name={staffText.desk.class} value={className} />}
      <DeliveryFacts request={request} />
      {children}
      {nearestMetres !== null && <Fact name={text.nearest} value={text.fromPin(nearestMetres)} />}
      {request.addressSnapshot !== '' && <DeliveryMap request={request} />}
    </Card>
  );
}
