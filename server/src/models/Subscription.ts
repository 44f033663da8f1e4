import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Subscription extends Model<
  InferAttributes<Subscription>,
  InferCreationAttributes<Subscription>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare productId: string;
  declare expiresAt: Date;
  declare willRenew: boolean;
}

export function initializeSubscription(sequelize: Sequelize): void {
  Subscription.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      productId: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
      willRenew: DataTypes.BOOLEAN,
    },
    { sequelize, tableName: 'subscriptions' },
  );
}
