import { View } from 'react-native';
import { Chip } from '../../../client/src/components/options/Chip';
import { RowGroup } from '../../../client/src/components/rows/RowGroup';
import { SwitchRow } from '../../../client/src/components/rows/SwitchRow';
import { AppText } from '../../../client/src/components/text/AppText';
import { useDevSetting } from '../devSetting';
import { DEFAULT_BEHAVIOR, type ReplayBehavior } from './replayBehavior';
import { isReplayEnabledSetting, replayBehaviorSetting, updateReplayBehavior } from './replaySettings';

type Control = {
  [Field in keyof ReplayBehavior]: {
    title: string;
    field: Field;
    options: Record<string, ReplayBehavior[Field]>;
  };
}[keyof ReplayBehavior];

const CONTROLS: Control[] = [
  { title: 'Her score', field: 'score', options: { 55: 55, 72: 72, 85: 85, 100: 100 } },
  {
    title: 'Where she stands',
    field: 'placement',
    options: {
      'In frame': 'inFrame',
      'Too close': 'upperBody',
      'Feet cut off': 'feetCutOff',
      'Too far': 'tooFar',
      Left: 'screenLeft',
      Right: 'screenRight',
      Gone: 'absent',
    },
  },
  {
    title: 'During a run',
    field: 'duringRuns',
    options: {
      Dances: 'dance',
      'Left arm low': 'lowLeftArm',
      'Swaps sides': 'otherSide',
      'Stands still': 'stand',
    },
  },
  {
    title: 'Between runs',
    field: 'betweenRuns',
    options: {
      Waits: 'stand',
      'One hand up': 'oneHand',
      'Both hands up': 'bothHands',
      'Holds the last pose': 'finalPose',
    },
  },
];

function ControlRow({ control: { title, field, options } }: { control: Control }) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...useDevSetting(replayBehaviorSetting) };
  return (
    <View className="gap-2 py-3">
      <AppText variant="label">{title}</AppText>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {Object.entries(options).map(([label, value]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={behavior[field] === value}
            onPress={() => updateReplayBehavior({ [field]: value })}
          />
        ))}
      </View>
    </View>
  );
}

export function PoseMenuSection() {
  const isReplayEnabled = useDevSetting(isReplayEnabledSetting);
  return (
    <RowGroup title="Camera">
      <SwitchRow
        icon="videocam-off"
        label="Replay a learner"
        detail="A drawn dancer takes the place of the camera and the pose model."
        value={isReplayEnabled}
        onChange={isReplayEnabledSetting.set}
      />
      {isReplayEnabled && CONTROLS.map((control) => <ControlRow key={control.field} control={control} />)}
    </RowGroup>
  );
}
