import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';

/** A platform sign-in that the provider has confirmed and the app has yet to redeem. */
export class AuthorizationGrant extends Model<InferAttributes<AuthorizationGrant>> {
  declare codeHash: string;
  declare codeChallenge: string;
  declare provider: SignInProvider;
  /** A `ProviderIdentity` as encrypted JSON. */
  declare encryptedIdentity: string;
  declare expiresAt: Date;
}

export function initializeAuthorizationGrant(sequelize: Sequelize): void {
  AuthorizationGrant.init(
    {
      codeHash: { type: DataTypes.TEXT, primaryKey: true },
      codeChallenge: DataTypes.TEXT,
      provider: DataTypes.TEXT,
      encryptedIdentity: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'authorization_grants' },
  );
}
