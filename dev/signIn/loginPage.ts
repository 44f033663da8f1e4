export function renderLoginPage(title: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  form { display: grid; gap: 12px; max-width: 360px; margin: 48px auto; font: 16px system-ui; }
  input, button { min-height: 44px; padding: 0 12px; font: inherit; }
</style>
<form method="post">
  <h1>${title}</h1>
  <label for="email">Sign in as</label>
  <input id="email" name="email" type="email" value="robin@workspace.test" required>
  <button>Continue</button>
  <button name="action" value="cancel" formnovalidate>Cancel</button>
</form>`;
}
