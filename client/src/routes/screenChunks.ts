// In browsers each of these is a separate script, which Home does not wait for.

export function importPracticeScreens() {
  return import('../screens/practice/practiceScreens');
}
