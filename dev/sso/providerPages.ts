import {escape} from 'es-toolkit';

const STYLE = `
  body {font: 16px/1.5 system-ui, sans-serif; margin: 32px 24px; color: #1c2b2d}
  form {display: grid; gap: 14px}
  h2, p {margin: 0}
  input[type=email], button {box-sizing: border-box; width: 100%; padding: 12px; border: 1px solid #0f5c63; border-radius: 6px; background: white; color: inherit; font: inherit}
  button[value=allow] {background: #0f5c63; color: white}`;

/** Asserts whatever is entered, so that each refusal of the server can be tried. */
export function renderLoginPage(email: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width"><style>${STYLE}</style>
    <form method="post">
      <h2>Northwind ID</h2>
      <p>This development provider signs in any address.</p>
      <label>Email <input type="email" name="email" value="${escape(email)}" required></label>
      <label><input type="checkbox" name="isVerified" checked> Address is verified</label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>`;
}

/** The browser preview frames this page and cannot observe its navigation. */
export const CALLBACK_PAGE = `<!doctype html><script>parent.postMessage({redirectUrl: location.href}, '*')</script>`;
