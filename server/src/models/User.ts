import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Level, Style } from '@glowstep/core/contract/enums';

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
  declare id: CreationOptional<string>;
  declare email: string | null;
  declare displayName: string;
  declare level: CreationOptional<Level>;
  declare favouriteStyles: CreationOptional<Style[]>;
  declare weightKg: CreationOptional<number | null>;
  declare saveHistory: CreationOptional<boolean>;
  declare isEditor: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export type UserRecord = InferAttributes<User>;

export function initializeUser(sequelize: Sequelize): void {
  User.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      level: { type: DataTypes.TEXT, defaultValue: 'new' },
      favouriteStyles: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      weightKg: DataTypes.DOUBLE,
      saveHistory: { type: DataTypes.BOOLEAN, defaultValue: true },
      isEditor: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'users' },
  );
}
