export const TEST_LOGINS = {
  learner: { email: 'learner@glowstep.test', description: 'a new learner' },
  subscriber: { email: 'subscriber@glowstep.test', description: 'a subscriber with some history' },
  editor: { email: 'editor@glowstep.test', description: 'an editor' },
};
