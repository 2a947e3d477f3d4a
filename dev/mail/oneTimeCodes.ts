export function extractCode(text: string): string {
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) {
    throw new Error(`text contains no six-digit code: ${text}`);
  }
  return code;
}

export function buildIncorrectCode(correctCode: string): string {
  return correctCode === '204816' ? '204817' : '204816';
}
