import { Address, AddressInput, Consumer, ConsumerPatch, RegisterInput } from '../../domain/schemas/account';
import { IdParams, pageOf } from '../../domain/schemas/common';
import { consumerOf, consumerOnly } from '../http/access';
import { noContent, type Routes } from '../http/routes';
import { notFound } from '../refusal';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';
import { register, updateConsumer } from './consumers';

export const consumerRoutes: Routes = (app, ctx) => {
  app.post(
    '/consumers',
    { config: { access: ['unregistered', 'consumer'] }, schema: { body: RegisterInput, response: { 201: Consumer } } },
    async ({ session, body }, reply) => reply.code(201).send(await register(ctx, session.mobile, body)),
  );

  app.patch(
    '/consumers/:id',
    { config: consumerOnly, schema: { params: IdParams, body: ConsumerPatch, response: { 200: Consumer } } },
    async (request) => {
      if (request.params.id !== consumerOf(request).consumerId) throw notFound('consumer');
      return updateConsumer(ctx, request.params.id, request.body);
    },
  );

  app.get('/addresses', { config: consumerOnly, schema: { response: { 200: pageOf(Address) } } }, async (request) => ({
    items: await listAddresses(ctx, consumerOf(request).consumerId),
    nextCursor: null,
  }));

  app.post(
    '/addresses',
    { config: consumerOnly, schema: { body: AddressInput, response: { 201: Address } } },
    async (request, reply) => reply.code(201).send(await addAddress(ctx, consumerOf(request).consumerId, request.body)),
  );

  app.patch(
    '/addresses/:id',
    { config: consumerOnly, schema: { params: IdParams, body: AddressInput.partial(), response: { 200: Address } } },
    (request) => updateAddress(ctx, consumerOf(request).consumerId, request.params.id, request.body),
  );

  app.delete(
    '/addresses/:id',
    { config: consumerOnly, schema: { params: IdParams, response: noContent } },
    async (request, reply) => {
      await deleteAddress(ctx, consumerOf(request).consumerId, request.params.id);
      return reply.code(204).send();
    },
  );
};
