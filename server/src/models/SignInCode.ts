import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** The one valid code of an e-mail address; requesting another replaces it. */
export class SignInCode extends Model<InferAttributes<SignInCode>, InferCreationAttributes<SignInCode>> {
  declare emailHash: string;
  declare codeHash: string;
  declare expiresAt: Date;
}

export function initializeSignInCode(sequelize: Sequelize): void {
  SignInCode.init(
    {
      emailHash: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
}
