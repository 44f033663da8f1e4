export interface Instructor {
  skinColor: string;
  hairColor: string;
  hairstyle: 'bob' | 'bun' | 'ponytail' | 'puff' | 'short';
  /** Multiplies the width of the chest and waist. */
  shoulderScale: number;
  topColor: string;
  hasSleeves: boolean;
  isTopCropped: boolean;
  trouserColor: string;
  /** Extra radius of a trouser leg, in metres. Above about 0.016 the pose model misplaces the knees. */
  trouserLooseness: number;
  trimColor: string;
}

export const INSTRUCTORS = {
  mina: {
    skinColor: '#f2c4a4',
    hairColor: '#33203a',
    hairstyle: 'bob',
    shoulderScale: 1,
    topColor: '#f0468c',
    hasSleeves: true,
    isTopCropped: true,
    trouserColor: '#34304d',
    trouserLooseness: 0.009,
    trimColor: '#ffffff',
  },
  priya: {
    skinColor: '#c98a5e',
    hairColor: '#21141a',
    hairstyle: 'ponytail',
    shoulderScale: 1,
    topColor: '#d01f5f',
    hasSleeves: false,
    isTopCropped: true,
    trouserColor: '#0f7480',
    trouserLooseness: 0.014,
    trimColor: '#ffcf4d',
  },
  amara: {
    skinColor: '#7d4a30',
    hairColor: '#1b1214',
    hairstyle: 'puff',
    shoulderScale: 1,
    topColor: '#ff7a29',
    hasSleeves: false,
    isTopCropped: false,
    trouserColor: '#25495e',
    trouserLooseness: 0.008,
    trimColor: '#ffd75e',
  },
  marcus: {
    skinColor: '#a86c48',
    hairColor: '#21161a',
    hairstyle: 'short',
    shoulderScale: 1.08,
    topColor: '#ffc233',
    hasSleeves: true,
    isTopCropped: false,
    trouserColor: '#33406b',
    trouserLooseness: 0.015,
    trimColor: '#ffffff',
  },
  lucia: {
    skinColor: '#d9a077',
    hairColor: '#4a2418',
    hairstyle: 'ponytail',
    shoulderScale: 0.98,
    topColor: '#e0303a',
    hasSleeves: false,
    isTopCropped: true,
    trouserColor: '#332a45',
    trouserLooseness: 0,
    trimColor: '#ffb3a1',
  },
  robin: {
    skinColor: '#eebb9a',
    hairColor: '#a8431f',
    hairstyle: 'bun',
    shoulderScale: 1.02,
    topColor: '#12a08a',
    hasSleeves: true,
    isTopCropped: false,
    trouserColor: '#474459',
    trouserLooseness: 0.012,
    trimColor: '#ffe36e',
  },
  arjun: {
    skinColor: '#b97c52',
    hairColor: '#1b1214',
    hairstyle: 'short',
    shoulderScale: 1.1,
    topColor: '#2a62d4',
    hasSleeves: true,
    isTopCropped: false,
    trouserColor: '#6b2140',
    trouserLooseness: 0.014,
    trimColor: '#ffcf4d',
  },
  joon: {
    skinColor: '#edc09c',
    hairColor: '#4b3f86',
    hairstyle: 'short',
    shoulderScale: 1.06,
    topColor: '#8a3fe0',
    hasSleeves: true,
    isTopCropped: false,
    trouserColor: '#2c3350',
    trouserLooseness: 0.006,
    trimColor: '#8ff0ff',
  },
  camila: {
    skinColor: '#b5764e',
    hairColor: '#2c1712',
    hairstyle: 'bob',
    shoulderScale: 0.98,
    topColor: '#f7b91e',
    hasSleeves: false,
    isTopCropped: false,
    trouserColor: '#7a2450',
    trouserLooseness: 0.002,
    trimColor: '#ffffff',
  },
  thandi: {
    skinColor: '#8a5436',
    hairColor: '#1b1214',
    hairstyle: 'bun',
    shoulderScale: 1,
    topColor: '#1f9e54',
    hasSleeves: true,
    isTopCropped: true,
    trouserColor: '#3b3172',
    trouserLooseness: 0.01,
    trimColor: '#ffe36e',
  },
} satisfies Record<string, Instructor>;
