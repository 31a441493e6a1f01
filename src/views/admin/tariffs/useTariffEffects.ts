import { tariffsInForce } from '../../../../domain/price';
import type { StoredTariff, TariffInput } from '../../../../domain/schemas/admin';
import { useStrings } from '../../../components/language/useStrings';
import { useHydrantName, useOverview } from '../../../store/queries/admin/hydrants';
import { useAllTariffs, useIsPricedByClass } from '../../../store/queries/admin/tariffs';
import { useCity, useMoney } from '../../../store/queries/city';
import { nameOfClass } from '../../../utils/format/classes';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useSize } from '../../shared/requests/useSize';
import type { Consequence } from '../shared/submitAsking';

const text = admin.tariffs;

type Terms = Omit<TariffInput, 'class'> & { class?: string | null };
type Priced = Terms & { withdrawn: boolean };

/** What saving the tariff that is typed would do. `scheduled` is the one that is being edited, if it has yet to start. */
export function useTariffEffects(typed: TariffInput, scheduled: StoredTariff | undefined) {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const nameOf = useHydrantName();
  const { today, classes } = useCity();
  const isByClass = useIsPricedByClass();
  const all = useAllTariffs().data ?? [];
  const missing = useOverview().data?.find(({ id }) => id === typed.hydrantId)?.missing;

  const ofSize = all.filter(
    ({ hydrantId, tankerSize }) => hydrantId === typed.hydrantId && tankerSize === typed.tankerSize,
  );
  const isReplaced = (tariff: StoredTariff): boolean =>
    tariff.effectiveFrom === typed.effectiveFrom && tariff.class === (typed.class ?? null);
  const ofDay = ofSize.find(isReplaced);
  const afterSaving: Priced[] = [
    ...ofSize.filter((tariff) => !isReplaced(tariff) && tariff.id !== scheduled?.id),
    { ...typed, withdrawn: typed.withdrawn ?? false },
  ];
  /** What a class is offered in this size on the day that the typed tariff starts. */
  const offered = (tariffs: Priced[], code: string): Priced | undefined =>
    tariffsInForce(tariffs, typed.effectiveFrom, code)[0];

  const offer = ({ hydrantId, tankerSize }: Terms): string => text.offer(sizeOf(tankerSize), nameOf(hydrantId));
  function terms(tariff: Terms | undefined): string {
    if (!tariff || tariff.withdrawn) return text.notOffered;
    const { baseCharge = 0, perKm = 0, minKm = 0, maxKm = 0 } = tariff;
    return text.terms(money(baseCharge), minKm, money(perKm), maxKm);
  }

  /** The classes that a tariff for all classes would not reach. */
  function reach(): string | undefined {
    const withOwn = classes.filter(({ code }) => offered(afterSaving, code)?.class).map(({ name }) => name);
    return typed.class === undefined && withOwn.length > 0 ? text.exceptOwn(withOwn) : undefined;
  }

  function warningOfPlace(): string | undefined {
    if (scheduled && ofDay?.id !== scheduled.id) {
      const moved = scheduled.class
        ? text.forClass(offer(scheduled), nameOfClass(classes, scheduled.class))
        : offer(scheduled);
      return text.moves(moved, formatDate(strings, scheduled.effectiveFrom));
    }
    if (!scheduled && ofDay && terms(ofDay) !== terms(typed)) return isByClass ? text.replacesOwn : text.replaces;
    if (missing?.includes('tariff') && missing.length > 1)
      return text.opensUnready(
        nameOf(typed.hydrantId),
        missing.filter((need) => need !== 'tariff'),
      );
    return undefined;
  }

  function warningOfPrice(): string | undefined {
    if (!typed.withdrawn) return typed.baseCharge === 0 ? text.free : undefined;
    return typed.class && text.fallsBack(nameOfClass(classes, typed.class), terms(offered(afterSaving, typed.class)));
  }

  function consequence(): Consequence {
    if (typed.effectiveFrom > today || !ofSize.some(({ state }) => state === 'in_force')) return undefined;
    // Those that it reaches all had one tariff: the class's own, or the one for all classes.
    const affected = classes.filter(({ code }) => terms(offered(ofSize, code)) !== terms(offered(afterSaving, code)));
    if (!affected[0]) return undefined;
    const { code } = affected[0];
    const names = affected.length < classes.length ? affected.map(({ name }) => name) : undefined;
    const body = text.now.body(names, offer(typed), terms(offered(ofSize, code)), terms(offered(afterSaving, code)));
    return { ...text.now, body };
  }

  const warning = [warningOfPlace(), warningOfPrice()].filter(Boolean).join(' ');
  return { ofDay, reach: reach(), warning, consequence };
}
