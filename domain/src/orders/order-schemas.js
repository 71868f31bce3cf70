import * as v from 'valibot';

import { LIMITS } from '../core/limits.js';
import {
  amountFenSchema,
  createAmountSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../core/schemas.js';

export const SERVICE_AUDIENCES = ['individual', 'company'];
export const SERVICE_CATEGORIES = ['insurance', 'policy', 'people', 'business', 'legal'];
export const SERVICE_ICONS = [
  'badge',
  'banknote',
  'boxes',
  'building',
  'clock',
  'coins',
  'edit',
  'house',
  'interview',
  'receipt',
  'scale',
  'search',
  'shield',
  'undo',
  'users',
];

/** Each withdrawal in the wallet's ledger belongs to one order of this service. */
export const FUND_WITHDRAWAL_SERVICE_ID = 'fund-withdrawal';

// Shorter than other ids, since the ids of an order's thread and messages contain it.
export const orderIdSchema = v.pipe(idSchema, v.maxLength(100));

const orderNoteSchema = createOptionalTextSchema(LIMITS.messageLength);
const actionNoteSchema = createOptionalTextSchema(LIMITS.noteLength);

/** The order form of `service`. A required text material must be answered; a file may follow later. */
export function createOrderFormSchema(service) {
  const answerEntries = service.materials
    .filter((material) => material.kind === 'text')
    .map(({ id, isRequired }) => [
      id,
      isRequired
        ? createTextSchema(LIMITS.noteLength)
        : v.optional(createOptionalTextSchema(LIMITS.noteLength), ''),
    ]);
  return v.object({ answers: v.object(Object.fromEntries(answerEntries)), note: orderNoteSchema });
}

export const orderRequestSchema = v.object({
  orderId: orderIdSchema,
  serviceId: idSchema,
  companyId: v.nullish(idSchema, null),
  shownPriceFen: v.nullable(amountFenSchema),
  answers: v.optional(v.record(v.string(), v.string()), {}),
  note: v.optional(orderNoteSchema, ''),
});

const ACTION_ENTRIES = {
  quote: {
    priceFen: createAmountSchema({ minFen: 1_00 }),
    note: createTextSchema(LIMITS.noteLength),
  },
  accept_quote: { priceFen: amountFenSchema },
  report_transfer: {},
  confirm_transfer: {},
  reject_transfer: {},
  start: {},
  complete: {},
  cancel: {},
  confirm_refund: {},
};

/** The fields that a person enters for `action`. A quote's note says what its price covers. */
export function createOrderActionSchema(action) {
  return v.object({ note: v.optional(actionNoteSchema, ''), ...ACTION_ENTRIES[action] });
}

export const orderUpdateSchema = v.variant(
  'action',
  Object.keys(ACTION_ENTRIES).map((action) =>
    v.object({
      orderId: orderIdSchema,
      action: v.literal(action),
      ...createOrderActionSchema(action).entries,
    }),
  ),
);
