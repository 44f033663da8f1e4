import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';
import type { Draft } from '../studio/types';
import { Routine } from './Routine';

export class RoutineDraft extends Model<
  InferAttributes<RoutineDraft>,
  InferCreationAttributes<RoutineDraft>
> {
  declare routineId: string;
  declare content: Draft;
  declare revision: CreationOptional<number>;
  /** The revision at which each separately editable part last changed. */
  declare partRevisions: CreationOptional<Record<string, number>>;
  declare createdAt: CreationOptional<Date>;
  /** Present when the query includes it. */
  declare routine: NonAttribute<Routine>;
}

export function initializeRoutineDraft(sequelize: Sequelize): void {
  RoutineDraft.init(
    {
      routineId: { type: DataTypes.UUID, primaryKey: true },
      content: DataTypes.JSONB,
      revision: { type: DataTypes.INTEGER, defaultValue: 0 },
      partRevisions: { type: DataTypes.JSONB, defaultValue: {} },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'routine_drafts' },
  );
  RoutineDraft.belongsTo(Routine, { as: 'routine', foreignKey: 'routineId' });
}
