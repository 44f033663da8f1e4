import { addMonths } from 'date-fns/addMonths';
import { Subscription } from '@glowstep/server/models/Subscription';
import { User } from '@glowstep/server/models/User';
import { TEST_LOGINS } from '../testLogins';
import { seedHistory } from './seedHistory';

async function seedSubscriber(email: string): Promise<void> {
  const [user, isNew] = await User.findCreateFind({
    where: { email },
    defaults: { email, displayName: 'Sam', favouriteStyles: ['kpop', 'hiphop'], weightKg: 70 },
  });
  if (!isNew) return;
  await Subscription.create({
    userId: user.id,
    productId: 'monthly',
    expiresAt: addMonths(new Date(), 1),
    willRenew: true,
  });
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
export async function seedAccounts(): Promise<void> {
  await seedSubscriber(TEST_LOGINS.subscriber.email);
  await seedEditor(TEST_LOGINS.editor.email);
}
