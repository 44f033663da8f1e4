import { boolean, object, string, type InferType } from 'yup';

/** GET /entitlement */
export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
  /** False once renewal has been cancelled in the store. */
  willRenew: boolean;
  /** When the store last confirmed this state. */
  checkedAt: string;
  /** The subscription settings of the store that sold it. */
  managementUrl: string | null;
}

/** GET /stores/:store/products. The list is empty for a store that the server cannot verify. */
export interface StoreProducts {
  productIds: string[];
}

/** POST /stores/:store/purchases, answered with the `Entitlement`. */
export const purchaseClaimSchema = object({
  /** Apple's signed transaction or Google's purchase token. */
  proof: string()
    .required()
    .max(20_000)
    .matches(/^[\w-][\w.-]*$/),
  /** Lets the caller take over a purchase whose account was deleted. */
  isRestore: boolean().default(false),
});
export type PurchaseClaim = InferType<typeof purchaseClaimSchema>;
