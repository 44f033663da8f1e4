import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Chapter extends Model<InferAttributes<Chapter>, InferCreationAttributes<Chapter>> {
  declare id: CreationOptional<string>;
  declare routineId: string;
  declare order: number;
  declare title: string;
  declare startMs: number;
  declare endMs: number;
  declare beatMs: number;
  declare firstCountMs: number;
  declare videoMediaId: string | null;
  declare poseTrackMediaId: string | null;
}

export function initializeChapter(sequelize: Sequelize): void {
  Chapter.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      routineId: DataTypes.UUID,
      order: DataTypes.INTEGER,
      title: DataTypes.TEXT,
      startMs: DataTypes.INTEGER,
      endMs: DataTypes.INTEGER,
      beatMs: DataTypes.DOUBLE,
      firstCountMs: DataTypes.DOUBLE,
      videoMediaId: DataTypes.TEXT,
      poseTrackMediaId: DataTypes.TEXT,
    },
    // Soft deletion keeps the learners' sessions and progress that refer to a removed chapter.
    {
      sequelize,
      tableName: 'chapters',
      paranoid: true,
      timestamps: true,
      createdAt: false,
      updatedAt: false,
    },
  );
}
