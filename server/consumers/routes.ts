import {
  Address,
  AddressInput,
  AddressPatch,
  Consumer,
  ConsumerPatch,
  RegisterInput,
} from '../../domain/schemas/account';
import { IdParams, pageOf, Seen } from '../../domain/schemas/common';
import { consumerOf, consumerOnly } from '../core/access';
import { attemptOf, created, createSchema } from '../core/creates';
import { noContent, whole, type Routes } from '../core/routes';
import { notFound } from '../refusal';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';
import { register, updateConsumer } from './consumers';

export const consumerRoutes: Routes = (app, ctx) => {
  app.post(
    '/consumers',
    { config: { access: ['unregistered', 'consumer'] }, schema: createSchema(RegisterInput, Consumer) },
    async (call, reply) => created(reply, await register(ctx, call.session.mobile, call.body, attemptOf(call))),
  );

  app.patch(
    '/consumers/:id',
    { config: consumerOnly, schema: { params: IdParams, body: ConsumerPatch, response: { 200: Consumer } } },
    async (call) => {
      if (call.params.id !== consumerOf(call).consumerId) throw notFound('consumer');
      return updateConsumer(ctx, call.params.id, call.body);
    },
  );

  app.get('/addresses', { config: consumerOnly, schema: { response: { 200: pageOf(Address) } } }, async (call) =>
    whole(await listAddresses(ctx, consumerOf(call).consumerId)),
  );

  app.post('/addresses', { config: consumerOnly, schema: createSchema(AddressInput, Address) }, async (call, reply) =>
    created(reply, await addAddress(ctx, consumerOf(call).consumerId, call.body, attemptOf(call))),
  );

  app.patch(
    '/addresses/:id',
    { config: consumerOnly, schema: { params: IdParams, body: AddressPatch, response: { 200: Address } } },
    (call) => updateAddress(ctx, consumerOf(call).consumerId, call.params.id, call.body),
  );

  app.delete(
    '/addresses/:id',
    { config: consumerOnly, schema: { params: IdParams, body: Seen, response: noContent } },
    async (call, reply) => {
      await deleteAddress(ctx, consumerOf(call).consumerId, call.params.id, call.body.version);
      return reply.code(204).send();
    },
  );
};
