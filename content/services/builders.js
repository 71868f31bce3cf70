export const QUOTED_PRICE = { pricing: 'quote', priceFen: null, productId: null };
export const FREE_PRICE = { pricing: 'free', priceFen: 0, productId: null };

/** A store product has one price, so a new price is a new product: its id ends with the yuan. */
export function defineFixedPrice(productName, priceYuan) {
  return {
    pricing: 'fixed',
    priceFen: priceYuan * 100,
    productId: `service_${productName}_${priceYuan}`,
  };
}

export function defineText(zh, en) {
  return { zh, en };
}

/** A material that the client types into the order form. */
export function defineAnswer(id, zh, en, { isRequired = true } = {}) {
  return { id, kind: 'text', label: { zh, en }, isRequired };
}

/** A material that the client uploads, with the order or later. */
export function defineFile(id, zh, en, { isRequired = true } = {}) {
  return { id, kind: 'file', label: { zh, en }, isRequired };
}

export const OPTIONAL = { isRequired: false };
export const BUSINESS_LICENCE = defineFile('licence', '营业执照', 'Business licence');
export const IDENTITY_CARD = defineFile('identity', '身份证正反面', 'Identity card, both sides');
