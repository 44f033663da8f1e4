import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';

/** An Apple or Google account that signs in to a user. */
export class Identity extends Model<InferAttributes<Identity>> {
  declare issuer: string;
  declare subject: string;
  declare provider: SignInProvider;
  declare userId: string;
  declare encryptedRefreshToken: string | null;
}

export function initializeIdentity(sequelize: Sequelize): void {
  Identity.init(
    {
      issuer: { type: DataTypes.TEXT, primaryKey: true },
      subject: { type: DataTypes.TEXT, primaryKey: true },
      provider: DataTypes.TEXT,
      userId: DataTypes.UUID,
      encryptedRefreshToken: DataTypes.TEXT,
    },
    { sequelize, tableName: 'identities' },
  );
}
