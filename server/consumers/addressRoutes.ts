import { Address, AddressInput, AddressPatch, ForConsumer } from '../../domain/schemas/account';
import { IdParams, pageOf, Seen } from '../../domain/schemas/common';
import { consumerIdOf, needs, viewerOf } from '../core/access/callers';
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

  app.patch(
    '/addresses/:id',
    { config: needs('addresses.edit'), schema: { params: IdParams, body: AddressPatch, response: { 200: Address } } },
    (call) => updateAddress(ctx, consumerIdOf(call), call.params.id, call.body),
  );

  app.delete(
    '/addresses/:id',
    { config: needs('addresses.edit'), schema: { params: IdParams, body: Seen, response: noContent } },
    async (call, reply) => {
      await deleteAddress(ctx, consumerIdOf(call), call.params.id, call.body.version);
      return reply.code(204).send();
    },
  );
};
