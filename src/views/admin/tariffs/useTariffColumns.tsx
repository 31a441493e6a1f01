import type { StoredTariff } from '../../../../domain/schemas/admin';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useIsPricedByClass } from '../../../store/queries/admin/tariffs';
import { useCity, useMoney } from '../../../store/queries/city';
import { nameOfClass } from '../../../utils/format/classes';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { classesText } from '../../../utils/strings/classes';
import { staffText } from '../../../utils/strings/staff';
import { useSize } from '../../shared/requests/useSize';

const text = admin.tariffs;

export function useTariffColumns(): Column<StoredTariff>[] {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const nameOf = useHydrantName();
  const { classes } = useCity();
  const isByClass = useIsPricedByClass();
  const rate = (title: string, cell: (tariff: StoredTariff) => string, isOptional = false): Column<StoredTariff> => ({
    title,
    isOptional,
    width: 90,
    isNumber: true,
    cell: (tariff) =>
      !tariff.withdrawn ? cell(tariff) : title === text.baseCharge && <Chip label={text.withdrawn} tone="neutral" />,
  });
  const ofClass: Column<StoredTariff> = {
    title: classesText.one,
    width: 100,
    cell: (tariff) => (tariff.class === null ? text.allClasses : nameOfClass(classes, tariff.class)),
  };
  return [
    { title: admin.hydrant, width: 110, cell: (tariff) => nameOf(tariff.hydrantId) },
    { title: staffText.queue.columns.size, width: 100, cell: ({ tankerSize }) => sizeOf(tankerSize) },
    ...(isByClass ? [ofClass] : []),
    { title: text.from, width: 115, cell: ({ effectiveFrom }) => formatDate(strings, effectiveFrom) },
    rate(text.baseCharge, ({ baseCharge }) => money(baseCharge)),
    rate(text.perKm, ({ perKm }) => money(perKm)),
    rate(text.minKm, ({ minKm }) => String(minKm), true),
    rate(text.maxKm, ({ maxKm }) => String(maxKm), true),
  ];
}
