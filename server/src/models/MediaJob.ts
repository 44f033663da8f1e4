import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { JobFailure } from '@glowstep/core/contract/studioIssues';
import type { StudioJob } from '@glowstep/core/contract/studioResponses';
import type { MediaTask } from '../studio/types';

/** A task that a draft waits for. pg-boss delivers its id to a worker; deleting the row cancels it. */
export class MediaJob extends Model<InferAttributes<MediaJob>, InferCreationAttributes<MediaJob>> {
  declare id: CreationOptional<number>;
  declare routineId: string;
  declare task: MediaTask;
  declare status: CreationOptional<StudioJob['status']>;
  declare progress: CreationOptional<number>;
  declare failure: JobFailure | null;
  declare attemptCount: CreationOptional<number>;
}

export function initializeMediaJob(sequelize: Sequelize): void {
  MediaJob.init(
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      routineId: DataTypes.UUID,
      task: DataTypes.JSONB,
      status: { type: DataTypes.TEXT, defaultValue: 'queued' },
      progress: { type: DataTypes.DOUBLE, defaultValue: 0 },
      failure: DataTypes.TEXT,
      attemptCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    },
    { sequelize, tableName: 'media_jobs' },
  );
}
