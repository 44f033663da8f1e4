import { emailField } from '@glowstep/core/contract/auth';
import { openDatabase } from '../config/database';
import { ConfigurationError } from '../config/environment';
import { readDatabaseUrl } from '../config/settings';
import { findOrCreateUser } from '../controllers/profile';
import { User } from '../models/User';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run editor -- grant EMAIL | revoke EMAIL | list';

async function grantEditor(email: string): Promise<string> {
  const existingUser = await User.findOne({ where: { email } });
  const user = existingUser ?? (await findOrCreateUser(email));
  await user.update({ isEditor: true });
  return `${email} is now an editor.${existingUser ? '' : ' It had no account, so one was created.'}`;
}

async function revokeEditor(email: string): Promise<string> {
  const [updatedCount] = await User.update({ isEditor: false }, { where: { email, isEditor: true } });
  if (updatedCount === 0) throw new ConfigurationError(`${email} is not an editor.`);
  return `${email} is no longer an editor.`;
}

async function listEditors(): Promise<string> {
  const editors = await User.findAll({ where: { isEditor: true }, order: ['email'] });
  return editors.map(({ email }) => email).join('\n') || 'There are no editors.';
}

function parseEmail(text: string): string {
  if (!emailField.isValidSync(text)) throw new ConfigurationError(`"${text}" is not an e-mail address.`);
  return emailField.cast(text);
}

function parseAction([actionName, ...operands]: string[]): () => Promise<string> {
  if (actionName === 'list' && operands.length === 0) return listEditors;
  if (!['grant', 'revoke'].includes(actionName) || operands.length !== 1) throw new ConfigurationError(USAGE);
  const email = parseEmail(operands[0]);
  return () => (actionName === 'grant' ? grantEditor(email) : revokeEditor(email));
}

await runCommand(async () => {
  const runAction = parseAction(process.argv.slice(2));
  const sequelize = await openDatabase(readDatabaseUrl(process.env));
  console.log(await runAction());
  await sequelize.close();
});
