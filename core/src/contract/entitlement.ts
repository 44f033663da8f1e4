/** GET /entitlement */
export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: string | null;
  /** False once renewal has been cancelled in the store. */
  willRenew: boolean;
  /** When the store last confirmed this state. */
  checkedAt: string;
}
