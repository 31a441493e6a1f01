import type { StoredTariff, TariffInput } from '../../../../domain/schemas/admin';
import { useStrings } from '../../../components/language/useStrings';
import { useHydrantName, useOverview } from '../../../store/queries/admin/hydrants';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useCity, useMoney } from '../../../store/queries/city';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useSize } from '../../shared/requests/useSize';
import type { Consequence } from '../shared/submitAsking';

const text = admin.tariffs;

/** What saving the tariff that is typed would do. `scheduled` is the one that is being edited, if it has yet to start. */
export function useTariffEffects(typed: TariffInput, scheduled: StoredTariff | undefined) {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const nameOf = useHydrantName();
  const { today } = useCity();
  const all = useAllTariffs().data ?? [];
  const missing = useOverview().data?.find(({ id }) => id === typed.hydrantId)?.missing;

  const ofSize = all.filter(
    ({ hydrantId, tankerSize }) => hydrantId === typed.hydrantId && tankerSize === typed.tankerSize,
  );
  const ofDay = ofSize.find(({ effectiveFrom }) => effectiveFrom === typed.effectiveFrom);
  const inForce = ofSize.find(({ state }) => state === 'in_force');
  const offer = ({ hydrantId, tankerSize }: TariffInput): string => text.offer(sizeOf(tankerSize), nameOf(hydrantId));
  const terms = ({ withdrawn, baseCharge = 0, perKm = 0, minKm = 0, maxKm = 0 }: TariffInput): string =>
    withdrawn ? text.notOffered : text.terms(money(baseCharge), minKm, money(perKm), maxKm);

  function warning(): string | undefined {
    if (scheduled && ofDay?.id !== scheduled.id)
      return text.moves(offer(scheduled), formatDate(strings, scheduled.effectiveFrom));
    if (!scheduled && ofDay && terms(ofDay) !== terms(typed)) return text.replaces;
    if (missing?.includes('tariff') && missing.length > 1)
      return text.opensUnready(
        nameOf(typed.hydrantId),
        missing.filter((need) => need !== 'tariff'),
      );
    return undefined;
  }

  function consequence(): Consequence {
    if (!inForce || typed.effectiveFrom > today || terms(inForce) === terms(typed)) return undefined;
    return { ...text.now, body: text.now.body(offer(typed), terms(inForce), terms(typed)) };
  }

  return { ofDay, warning: warning(), consequence };
}
