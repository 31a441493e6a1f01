import { Address, AddressInput, AddressPatch, ForConsumer } from '../../domain/schemas/account';
import { IdParams, pageOf, Seen } from '../../domain/schemas/common';
import { actingFor, consumerIdOf, needs, viewerOf } from '../core/access/callers';
import { attemptOf, created, createSchema } from '../core/api/creates';
import { noContent, whole, type Routes } from '../core/api/routes';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';

export const addressRoutes: Routes = (app, ctx) => {
  app.get(
    '/addresses',
    { config: needs('addresses.read'), schema: { querystring: ForConsumer, response: { 200: pageOf(Address) } } },
    async (call) => whole(await listAddresses(ctx, viewerOf(call), consumerIdOf(call, call.query.consumerId))),
  );

  app.post(
    '/addresses',
    { config: needs('addresses.add'), schema: createSchema(AddressInput.extend(ForConsumer.shape), Address) },
    async (call, reply) => {
      const consumerId = consumerIdOf(call, call.body.consumerId);
      return created(reply, await addAddress(ctx, viewerOf(call), { ...call.body, consumerId }, attemptOf(call)));
    },
  );

  // Staff can name the consumer in the query too, since many clients send no body with a DELETE.
  const one = { params: IdParams, querystring: ForConsumer };

  app.patch(
    '/addresses/:id',
    {
      config: needs('addresses.edit'),
      schema: { ...one, body: AddressPatch.extend(ForConsumer.shape), response: { 200: Address } },
    },
    (call) => {
      const viewer = viewerOf(call);
      const { consumerId = call.query.consumerId, ...patch } = call.body;
      return updateAddress(ctx, viewer, actingFor(viewer, consumerId), call.params.id, patch);
    },
  );

  app.delete(
    '/addresses/:id',
    { config: needs('addresses.edit'), schema: { ...one, body: Seen.extend(ForConsumer.shape), response: noContent } },
    async (call, reply) => {
      const viewer = viewerOf(call);
      const { consumerId = call.query.consumerId, version } = call.body;
      await deleteAddress(ctx, viewer, actingFor(viewer, consumerId), call.params.id, version);
      return reply.code(204).send();
    },
  );
};
