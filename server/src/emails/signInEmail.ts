import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@glowstep/core/contract/auth';
import type { Language } from '@glowstep/core/contract/enums';
import type { SignInCodeMessage } from '../adapters/Mailer';

type EmailText = Record<
  'subject' | 'heading' | 'instruction' | 'validity' | 'disclaimer' | 'tagline',
  string
>;

const TEXTS: Record<Language, EmailText> = {
  en: {
    subject: 'is your Glowstep code',
    heading: 'Ready to dance?',
    instruction: 'Enter this code in Glowstep to sign in:',
    validity: `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Keep it to yourself.`,
    disclaimer: 'Didn’t ask for a code? You can ignore this e-mail.',
    tagline: 'Watch. Match. Move.',
  },
  de: {
    subject: 'ist dein Glowstep-Code',
    heading: 'Bereit zum Tanzen?',
    instruction: 'Gib diesen Code in Glowstep ein, um dich anzumelden:',
    validity: `Er gilt einmal, für die nächsten ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten. Behalte ihn für dich.`,
    disclaimer: 'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.',
    tagline: 'Ansehen. Mitmachen. Tanzen.',
  },
};

/** Tables and inline styles, because many mail clients support nothing else. It loads no remote content. */
function renderHtml(language: Language, code: string): string {
  const text = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Glowstep</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #1E1E24 !important; color: #FFFFFF !important; }
  .card { background: #2B3440 !important; color: #FFFFFF !important; }
  .quiet { color: #B9C3D3 !important; }
  .accent { color: #FF6B5E !important; }
}
</style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#E8EBF7;color:#171717">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:440px;font:16px/24px Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<tr><td style="padding:0 0 16px;font-size:24px;font-weight:700">
  Glow<span class="accent" style="color:#B71515">step</span>
</td></tr>
<tr><td class="card" style="padding:28px 24px;border-radius:12px;background:#F7F8FD;color:#171717">
  <h1 style="margin:0 0 8px;font-size:22px;line-height:28px">${text.heading}</h1>
  <p style="margin:0">${text.instruction}</p>
  <p class="page" style="margin:20px 0;padding:16px 0 16px 8px;border-radius:12px;background:#E8EBF7;
    font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
  <p class="quiet" style="margin:0;color:#3B4556">${text.validity}</p>
</td></tr>
<tr><td class="quiet" style="padding:16px 0 0;font-size:14px;line-height:20px;color:#3B4556">
  <p style="margin:0 0 8px">${text.disclaimer}</p>
  <p style="margin:0;font-weight:700">${text.tagline}</p>
</td></tr>
</table>
</body>
</html>
`;
}

export function renderSignInEmail({ language, code }: SignInCodeMessage) {
  const { subject, heading, instruction, validity, disclaimer, tagline } = TEXTS[language];
  return {
    subject: `${code} ${subject}`,
    text: [heading, instruction, code, validity, disclaimer, `Glowstep\n${tagline}\n`].join('\n\n'),
    html: renderHtml(language, code),
  };
}
