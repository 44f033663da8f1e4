import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Stage } from '@glowstep/core/contract/enums';

export class ChapterProgress extends Model<
  InferAttributes<ChapterProgress>,
  InferCreationAttributes<ChapterProgress>
> {
  declare userId: string;
  declare chapterId: string;
  declare stage: Stage;
  declare bestScore: number;
  declare highestTempo: number;
  declare updatedAt: Date;
}

export function initializeChapterProgress(sequelize: Sequelize): void {
  ChapterProgress.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      chapterId: { type: DataTypes.UUID, primaryKey: true },
      stage: DataTypes.TEXT,
      bestScore: DataTypes.INTEGER,
      highestTempo: DataTypes.DOUBLE,
      updatedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'chapter_progress' },
  );
}
