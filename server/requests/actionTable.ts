// Each action's body, and the change that it asks for. A single call and a bulk one both go through here.
import type * as z from 'zod';
import type { RequestAction } from '../../domain/requestStatus';
import { Seen } from '../../domain/schemas/common';
import {
  CallerInput,
  CloseInput,
  CorrectionInput,
  CrewInput,
  DeliverInput,
  DisputeInput,
  FailInput,
  PostponeInput,
  ReasonInput,
  ReassignInput,
  RulingInput,
} from '../../domain/schemas/request';
import type { Viewer } from '../core/access/actors';
import type { ServiceContext } from '../core/context';
import { acceptance, confirmation, dispute, ownAction, urgency, withReason } from './actions';
import type { Change } from './change';
import { correction } from './correction';
import { crewChange } from './crew';
import { delivery } from './delivery';
import { failure, postponement, reassignment, recall } from './moves';
import { closing, ruling } from './rulings';

interface Call {
  ctx: ServiceContext;
  viewer: Viewer;
  id: string;
}

export interface Action<Body = unknown> {
  body: z.ZodType<Body>;
  changeFor(body: Body, call: Call): Change | Promise<Change>;
}

const action = <Body>(body: z.ZodType<Body>, changeFor: Action<Body>['changeFor']): Action => ({ body, changeFor });

const crewed = (name: 'assign' | 'dispatch') => action(CrewInput, (body, { ctx }) => crewChange(ctx, name, body));

export const actionTable: Record<Exclude<RequestAction, 'autoClose'>, Action> = {
  accept: action(Seen, ({ version }, { ctx, viewer, id }) => acceptance(ctx, viewer, id, version)),
  reject: action(ReasonInput, withReason),
  assign: crewed('assign'),
  dispatch: crewed('dispatch'),
  deliver: action(DeliverInput, (body, { ctx, viewer }) => delivery(ctx, viewer, body)),
  fail: action(FailInput, failure),
  recall: action(ReasonInput, recall),
  cancel: action(CallerInput, (body, { viewer }) => ownAction(viewer, body)),
  confirm: action(CallerInput, (body, { viewer }) => confirmation(viewer, body)),
  dispute: action(DisputeInput, (body, { ctx, viewer }) => dispute(ctx, viewer, body)),
  correct: action(CorrectionInput, (body, { viewer }) => correction(viewer, body)),
  urgent: action(ReasonInput, urgency),
  postpone: action(PostponeInput, (body, { ctx, viewer }) => postponement(ctx, viewer, body)),
  reassign: action(ReassignInput, (body, { ctx }) => reassignment(ctx, body)),
  close: action(CloseInput, (body, { ctx }) => closing(ctx, body)),
  rule: action(RulingInput, ruling),
};
