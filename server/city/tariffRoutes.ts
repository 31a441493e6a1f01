import { StoredTariff, TariffInput } from '../../domain/schemas/admin';
import { IdParams, pageOf, Seen } from '../../domain/schemas/common';
import { Tariff, TariffQuery } from '../../domain/schemas/request';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { may } from '../core/access/roles';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { freshCity, noContent, whole, type Routes } from '../core/api/routes';
import { listedHydrants } from '../core/loadedCity/city';
import { offerFor } from '../quotes/quotes';
import { invalid } from '../refusal';
import { addToCity, changeCity, found } from './edit';
import { presentTariffs, removeTariff, setTariff, tariffKey } from './tariffs';

export const tariffRoutes: Routes = (app, ctx) => {
  function stored(hydrantId?: string): StoredTariff[] {
    const hydrants = listedHydrants(ctx.city).filter(({ id }) => id === (hydrantId ?? id));
    return hydrants.flatMap((hydrant) => presentTariffs(hydrant, ctx.city.today()));
  }

  // Those in force at an address. With none, an admin gets all of them with their state.
  const Either = StoredTariff.partial().extend(Tariff.shape);
  app.get(
    '/tariffs',
    { config: needs('tariffs.read'), schema: { querystring: TariffQuery, response: { 200: pageOf(Either) } } },
    async (call) => {
      const viewer = viewerOf(call);
      const { addressId, hydrantId, consumerId } = call.query;
      await freshCity(ctx);
      if (may(viewer, 'city.read') && addressId === undefined) return whole(stored(hydrantId));
      if (addressId === undefined) throw invalid((say) => say.input.missing('addressId'), 'addressId');
      const { tariffs } = await offerFor(ctx, viewer, consumerIdOf(call, consumerId), addressId);
      return whole(tariffs.map((tariff) => Tariff.parse(tariff)));
    },
  );

  app.post(
    '/tariffs',
    { config: needs('city.edit'), schema: createSchema(TariffInput, StoredTariff) },
    async (call, reply) => {
      let isChanged = false;
      const { record } = await addToCity(ctx, viewerOf(call), attemptOf(call), {
        id: tariffKey(call.body),
        add: (edit) => setTariff(edit, call.body).then(() => (isChanged = edit.entries.length > 0)),
        read: (key) =>
          found(
            'tariff',
            stored().find((tariff) => tariffKey(tariff) === key),
          ),
        describe: ({ tankerSize, effectiveFrom }, say) => `${say.size(tankerSize, ctx.city.unit)}, ${effectiveFrom}`,
      });
      return created(reply, { record, isNew: isChanged });
    },
  );

  app.delete(
    '/tariffs/:id',
    { config: needs('city.edit'), schema: { params: IdParams, body: Seen, response: noContent } },
    async (call, reply) => {
      await changeCity(ctx, viewerOf(call), (edit) => removeTariff(edit, call.params.id, call.body.version));
      return reply.code(204).send();
    },
  );
};
