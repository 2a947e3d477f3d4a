import {escape} from 'es-toolkit';

import {buildConsentRedirectUrl} from './zendeskRoutes';

const STYLE = `
  body {font: 16px/1.5 system-ui, sans-serif; margin: 48px 24px; text-align: center}
  p {color: #555; overflow-wrap: anywhere}
  a {display: block; margin-top: 12px; padding: 12px; border: 1px solid #17494d; border-radius: 6px; color: #17494d; text-decoration: none}
  a:first-of-type {background: #17494d; color: white}`;

/** The browser preview frames this page and cannot observe its navigation. */
const REPORT_REDIRECT = `if (parent !== window) {parent.postMessage({redirectUrl: this.href}, '*'); return false}`;

function renderConsentLink(label: string, redirectUrl: string): string {
  return `<a href="${escape(redirectUrl)}" onclick="${REPORT_REDIRECT}">${label}</a>`;
}

/** Stands in for the vendor's page at url: an OAuth consent page or a record's page. */
export function renderVendorPage(url: string): string {
  const {host, searchParams} = new URL(url);
  const content = searchParams.has('redirect_uri')
    ? `<p>Allow Dialtide to access your account at ${escape(host)}?</p>
      ${renderConsentLink('Allow', buildConsentRedirectUrl(url))}
      ${renderConsentLink('Deny', buildConsentRedirectUrl(url, {isAllowed: false}))}`
    : `<p>A release build opens ${escape(url)}</p>`;
  return `<!doctype html><meta name="viewport" content="width=device-width"><style>${STYLE}</style><h2>Fake CRM</h2>${content}`;
}
