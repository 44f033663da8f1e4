import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class AuthToken extends Model<InferAttributes<AuthToken>, InferCreationAttributes<AuthToken>> {
  declare tokenHash: string;
  declare userId: string;
  declare lastUsedAt: Date;
}

export function initializeAuthToken(sequelize: Sequelize): void {
  AuthToken.init(
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'auth_tokens' },
  );
}
