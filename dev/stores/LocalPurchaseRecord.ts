import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';
import type { LocalPurchase, LocalPurchaseState } from './localStoreContract';

/** The local store's own records. They are in the dev database so that they survive a restart. */
export class LocalPurchaseRecord
  extends Model<InferAttributes<LocalPurchaseRecord>>
  implements LocalPurchase
{
  declare id: string;
  declare accountId: string;
  declare productId: string;
  declare state: LocalPurchaseState;
  declare isFinished: boolean;
  declare createdAt: Date;
}

export async function initializeLocalPurchases(sequelize: Sequelize): Promise<void> {
  await LocalPurchaseRecord.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      accountId: DataTypes.TEXT,
      productId: DataTypes.TEXT,
      state: DataTypes.TEXT,
      isFinished: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'local_store_purchases' },
  ).sync();
}
