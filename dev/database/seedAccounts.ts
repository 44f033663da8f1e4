import type { ServerContext } from '@glowstep/server/context';
import { User } from '@glowstep/server/models/User';
import { subscribeLocally } from '../stores/localStore';
import { TEST_LOGINS } from '../testLogins';
import { seedHistory } from './seedHistory';

async function seedSubscriber(context: ServerContext, email: string): Promise<void> {
  const [user, isNew] = await User.findCreateFind({
    where: { email },
    defaults: { email, displayName: 'Sam', favouriteStyles: ['kpop', 'hiphop'], weightKg: 70 },
  });
  if (!isNew) return;
  await subscribeLocally(context, user.id);
  await seedHistory(user);
}

async function seedEditor(email: string): Promise<void> {
  await User.findCreateFind({
    where: { email },
    defaults: {
      email,
      displayName: 'Noor',
      level: 'experienced',
      favouriteStyles: ['afro', 'latin'],
      isEditor: true,
    },
  });
}

/** The new learner needs no row: her first sign-in creates the account. */
export async function seedAccounts(context: ServerContext): Promise<void> {
  await seedSubscriber(context, TEST_LOGINS.subscriber.email);
  await seedEditor(TEST_LOGINS.editor.email);
}
