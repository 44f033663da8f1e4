import { selectTips } from '@glowstep/core/tips/selectTips';
import type { TipService } from './TipService';

export const onDeviceTipService: TipService = { selectTips };
