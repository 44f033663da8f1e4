import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { PracticeMode } from '@glowstep/core/contract/enums';

/** In the tombstone of a deleted session, every attribute except the key is null. */
export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare userId: string;
  declare id: string;
  declare chapterId: string | null;
  declare mode: PracticeMode | null;
  declare tempo: number | null;
  declare durationSec: number | null;
  declare score: number | null;
  declare caloriesKcal: number | null;
  declare startedAt: Date | null;
  declare tips: string[] | null;
}

export function initializeSession(sequelize: Sequelize): void {
  Session.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      id: { type: DataTypes.UUID, primaryKey: true },
      chapterId: DataTypes.UUID,
      mode: DataTypes.TEXT,
      tempo: DataTypes.DOUBLE,
      durationSec: DataTypes.INTEGER,
      score: DataTypes.INTEGER,
      caloriesKcal: DataTypes.DOUBLE,
      startedAt: DataTypes.DATE,
      tips: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { sequelize, tableName: 'sessions' },
  );
}
