import { expect, test } from 'vitest';
import { getSessionProgress } from './sessionProgress';

test.each`
  mode        | tempo   | isCompleted | score   | stage           | highestTempo
  ${'watch'}  | ${0.5}  | ${false}    | ${null} | ${'notStarted'} | ${0}
  ${'watch'}  | ${0.25} | ${true}     | ${null} | ${'watched'}    | ${0}
  ${'match'}  | ${0.5}  | ${false}    | ${null} | ${'notStarted'} | ${0}
  ${'match'}  | ${0.5}  | ${true}     | ${null} | ${'matched'}    | ${0}
  ${'match'}  | ${0.75} | ${true}     | ${90}   | ${'matched'}    | ${0}
  ${'match'}  | ${1}    | ${true}     | ${90}   | ${'moved'}      | ${1}
  ${'move'}   | ${0.75} | ${true}     | ${72}   | ${'matched'}    | ${0.75}
  ${'move'}   | ${1}    | ${true}     | ${69}   | ${'matched'}    | ${0}
  ${'move'}   | ${1}    | ${true}     | ${70}   | ${'moved'}      | ${1}
  ${'whole'}  | ${1}    | ${true}     | ${null} | ${'notStarted'} | ${0}
  ${'memory'} | ${0.9}  | ${true}     | ${80}   | ${'matched'}    | ${0.9}
`(
  '$mode at $tempo×, completed $isCompleted, with score $score earns $stage and step $highestTempo',
  ({ mode, tempo, isCompleted, score, stage, highestTempo }) => {
    const bestRun = score === null ? null : { score, result: { isPassed: score >= 70 } };
    expect(getSessionProgress({ chapterId: 'chapter', mode, tempo, isCompleted, bestRun })).toEqual({
      chapterId: 'chapter',
      stage,
      bestScore: score ?? 0,
      highestTempo,
    });
  },
);
