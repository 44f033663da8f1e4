import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';
import { JOINT_NAMES } from '@glowstep/core/pose/joints';
import { LIMBS } from '@glowstep/core/scoring/limbs';
import { STRENGTHS } from '@glowstep/core/scoring/types';
import german from '../locales/de/tips.json';
import english from '../locales/en/tips.json';
import { createTips, describeNoScore } from './createTips';

const i18next = createInstance();
await i18next.init({
  resources: { en: { tips: english }, de: { tips: german } },
  interpolation: { escapeValue: false },
});
const t = i18next.getFixedT('en', 'tips');

const FAULT_KINDS = ['late', 'early', 'small', 'high', 'low'];
const MISMATCHES = [
  'otherSide',
  'behindBeat',
  'aheadOfBeat',
  'stopped',
  'otherDance',
  'marking',
  'armsResting',
  'legsResting',
];
const CONTEXT = { beatGrid: { beatMs: 500, firstCountMs: 0 }, tempo: 0.75, runIndex: 0 };
const RANGE = { startMs: 6000, endMs: 8000 };
const RESULT = {
  score: 78,
  isPassed: true,
  reason: null,
  mismatch: null,
  beatScores: [],
  weakestPassage: RANGE,
  faults: [{ limb: 'left_arm', kind: 'late', range: RANGE }],
  strengths: ['footwork'],
  worstJoint: 'left_wrist',
};
const FAILING_SERVICE = {
  selectTips() {
    throw new Error('Tip service failure');
  },
};

const listTexts = (...args) => createTips(...args).map(({ text }) => text);

test('praise comes first, then the limb, what to change and where', () => {
  expect(createTips(RESULT, CONTEXT, t)).toMatchObject([
    { kind: 'praise', headline: 'Your footwork was right on target', hint: null },
    {
      kind: 'advice',
      headline: 'Your left arm arrives a little late',
      hint: 'Loop counts 5–8 (0:06) at 0.5×',
      loop: { range: RANGE, tempo: 0.5 },
    },
  ]);
});

test('German uses a decimal comma', () => {
  expect(createTips(RESULT, CONTEXT, i18next.getFixedT('de', 'tips'))[1].hint).toContain('0,5×');
});

test('there are at most three tips', () => {
  const faults = LIMBS.map((limb) => ({ limb, kind: 'small', range: RANGE }));
  expect(createTips({ ...RESULT, faults }, CONTEXT, t).map(({ kind }) => kind)).toEqual([
    'praise',
    'advice',
    'advice',
  ]);
});

test('without a measured strength, only the effort is praised', () => {
  expect(listTexts({ ...RESULT, strengths: [] }, CONTEXT, t)[0]).toBe(
    'You got up and danced, and that counts',
  );
});

test('three equal runs in a row share no wording', () => {
  const texts = [0, 1, 2].flatMap((runIndex) => listTexts(RESULT, { ...CONTEXT, runIndex }, t));
  expect(new Set(texts).size).toBe(6);
});

test('the fixed tip for the worst joint takes over when the service fails', () => {
  expect(listTexts({ ...RESULT, worstJoint: 'right_ankle' }, CONTEXT, t, FAILING_SERVICE)).toEqual([
    'You got up and danced, and that counts',
    'Step into the glow with your right leg',
  ]);
});

test('a run without a score gets no tips', () => {
  expect(createTips({ ...RESULT, score: null, reason: 'stepBack' }, CONTEXT, t)).toEqual([]);
});

test('a run out of view is told to step back', () => {
  expect(describeNoScore('stepBack', t).headline).toBe('Step back so your whole body is in view');
});

describe.each(['en', 'de'])('every text in %s', (language) => {
  const translate = i18next.getFixedT(language, 'tips');
  // The longest time and tempo: 10:06 and 0.25×.
  const range = { startMs: 606_000, endMs: 608_000 };
  const results = [
    ...LIMBS.flatMap((limb) => FAULT_KINDS.map((kind) => ({ faults: [{ limb, kind, range }] }))),
    ...STRENGTHS.map((strength) => ({ strengths: [strength] })),
    ...MISMATCHES.map((mismatch) => ({ mismatch, strengths: [] })),
    ...JOINT_NAMES.map((worstJoint) => ({ worstJoint, faults: [], isPassed: false, weakestPassage: range })),
  ].map((changes) => ({ ...RESULT, ...changes }));
  const texts = [
    ...results.flatMap((result) =>
      [0, 1, 2].flatMap((runIndex) => listTexts(result, { ...CONTEXT, tempo: 0.5, runIndex }, translate)),
    ),
    ...results.flatMap((result) => listTexts(result, CONTEXT, translate, FAILING_SERVICE)),
    ...['stepBack', 'standingStill', 'noGuide'].map((reason) => describeNoScore(reason, translate).text),
  ];

  test('has at most 120 characters', () => {
    expect(texts.filter((text) => text.length > 120)).toEqual([]);
  });

  test('is free of keys and placeholders', () => {
    expect(texts.filter((text) => /\{\{|[a-z]\.[a-z]/.test(text))).toEqual([]);
  });
});
