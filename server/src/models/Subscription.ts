import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';

export class Subscription extends Model<InferAttributes<Subscription>> {
  declare storeName: string;
  declare externalId: string;
  declare userId: string;
  declare isTestPurchase: boolean;
  declare productId: string;
  declare isActive: boolean;
  declare expiresAt: Date | null;
  declare willRenew: boolean;
  declare needsAcknowledgement: boolean;
  declare replacedExternalId: string | null;
  /** When the store last answered. */
  declare checkedAt: Date;
  /** When the store was last asked, whether or not it answered. */
  declare attemptedAt: Date;
}

export function initializeSubscription(sequelize: Sequelize): void {
  Subscription.init(
    {
      storeName: { type: DataTypes.TEXT, primaryKey: true },
      externalId: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      isTestPurchase: DataTypes.BOOLEAN,
      productId: DataTypes.TEXT,
      isActive: DataTypes.BOOLEAN,
      expiresAt: DataTypes.DATE,
      willRenew: DataTypes.BOOLEAN,
      needsAcknowledgement: DataTypes.BOOLEAN,
      replacedExternalId: DataTypes.TEXT,
      checkedAt: DataTypes.DATE,
      attemptedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'subscriptions' },
  );
}
