import { DataTypes, Model, type InferAttributes, type Sequelize } from 'sequelize';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';

/** A platform sign-in whose user is at the provider. */
export class AuthorizationAttempt extends Model<InferAttributes<AuthorizationAttempt>> {
  declare stateHash: string;
  declare provider: SignInProvider;
  declare redirectUri: string;
  declare appState: string;
  declare codeChallenge: string;
  declare expiresAt: Date;
}

export function initializeAuthorizationAttempt(sequelize: Sequelize): void {
  AuthorizationAttempt.init(
    {
      stateHash: { type: DataTypes.TEXT, primaryKey: true },
      provider: DataTypes.TEXT,
      redirectUri: DataTypes.TEXT,
      appState: DataTypes.TEXT,
      codeChallenge: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'authorization_attempts' },
  );
}
