import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Difficulty, RoutineStatus, Style } from '@glowstep/core/contract/enums';
import type { JoinedSegment } from '@glowstep/core/contract/routines';

export interface JoinedMediaRecord {
  videoMediaId: string;
  poseTrackMediaId: string;
  segments: JoinedSegment[];
}

export class Routine extends Model<InferAttributes<Routine>, InferCreationAttributes<Routine>> {
  declare id: CreationOptional<string>;
  declare title: string;
  declare style: Style;
  declare difficulty: Difficulty;
  declare songCredit: string;
  declare coverMediaId: string | null;
  declare isFree: boolean;
  declare status: RoutineStatus;
  declare publishedAt: Date | null;
  declare bpm: number;
  declare metValue: number;
  declare joinedMedia: JoinedMediaRecord | null;
}

export function initializeRoutine(sequelize: Sequelize): void {
  Routine.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      title: DataTypes.TEXT,
      style: DataTypes.TEXT,
      difficulty: DataTypes.TEXT,
      songCredit: DataTypes.TEXT,
      coverMediaId: DataTypes.TEXT,
      isFree: DataTypes.BOOLEAN,
      status: DataTypes.TEXT,
      publishedAt: DataTypes.DATE,
      bpm: DataTypes.INTEGER,
      metValue: DataTypes.DOUBLE,
      joinedMedia: DataTypes.JSONB,
    },
    { sequelize, tableName: 'routines' },
  );
}
