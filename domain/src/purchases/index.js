import * as v from 'valibot';

import { createTextSchema, idSchema } from '../core/schemas.js';

const MAX_RECEIPT_LENGTH = 20_000;

/** The form of a product id that both stores accept. */
export const storeProductIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9_.]{0,99}$/));

/** What a purchase is for: an exam paper, which is not consumable, or one service order. */
export const purchaseItemSchema = v.union([
  v.strictObject({ paperId: idSchema }),
  v.strictObject({ orderId: idSchema }),
]);

export const storeReceiptSchema = v.object({
  store: v.picklist(['apple', 'google']),
  productId: storeProductIdSchema,
  receipt: createTextSchema(MAX_RECEIPT_LENGTH),
});
