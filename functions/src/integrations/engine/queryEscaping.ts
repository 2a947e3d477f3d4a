/** A string literal in SOQL. */
export function quoteSingle(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

/** A string literal in the search syntax of Airtable, Akaunting, Klaviyo, Stripe or Twenty. */
export function quoteDouble(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

export function quoteODataString(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

export function escapeSoslTerm(text: string): string {
  return text.replace(/[?&|!{}[\]()^~*:\\"'+-]/g, '\\$&');
}

export function quoteAirtableField(fieldName: string): string {
  return `{${fieldName.replace(/[}\\]/g, '\\$&')}}`;
}
