export type SmsReplyKind = 'optOut' | 'optIn' | 'help' | 'possibleOptOut' | 'message';
export type AutoReplyKind = Extract<SmsReplyKind, 'optOut' | 'optIn' | 'help'>;

const OPT_OUT_KEYWORD = /^(stop|stopall|quit|end|revoke|optout|cancel|unsubscribe|remove|arret)$/;
const OPT_IN_KEYWORD = /^(start|unstop)$/;
const HELP_KEYWORD = /^(help|info)$/;

/** Misspellings and other languages' opt-out words. They are not keywords, so a member confirms. */
const INFORMAL_OPT_OUT_WORD =
  /^(s+t+o+p+|nomore|arrete[rz]?|desabonner|alto|baja|basta|parar?|pare|cancelar|abmelden)$/;
const FILLER_WORD = /^(please|pls|plz|now|just|it|this|that|these|thanks?|you|i|said|ok|no|bitte)$/;

const MESSAGES = '(texts?|txts?|messages?|msgs?|sms|spam|ads|offers|promotions|marketing)';
const RECIPIENT = '(me|us|(my|this) (phone )?number)';

const STOP_REQUEST_PATTERNS = [
  '(stop|quit|cease) (text|txt|messag|msg|sms|send|contact|spamm|bother|harass|bugg|writ)ing',
  `(stop|end|cancel|enough) ((with|of|all|the|these|those|this|your) )*${MESSAGES}`,
  `(dont|do not|never) (ever )?(call or )?(text|txt|message|msg|sms|contact) (or call )?(${RECIPIENT}|again|anymore)`,
  `(dont|do not|never|no longer) (send|want|wish|need) (\\w+ ){0,4}(${MESSAGES}|anymore|any more)`,
  '(dont|do not|no longer) (want|wish) to (hear from|be contacted|be texted|receive these)',
  `(remove|delete|lose) ${RECIPIENT}`,
  `take ${RECIPIENT} off`,
  `no (more|further) ${MESSAGES}`,
  'unsub(scribe)?',
  'opt(ing)? (me |us )?out',
  'leave (me|us) alone',
  'make (it|this|them) stop',
  'wrong (number|person)',
].map(pattern => new RegExp(`\\b${pattern}\\b`));

/** A negated request, and the opt-out instruction that a reaction or a quoted reply repeats. */
const NON_REQUEST_PATTERN =
  /\b(dont|do not|never) (want to )?(stop|unsubscribe|remove|opt)\b|\b(reply|text) stop to (opt out|\w+)/g;

/** Returns the lower-case words of text, without accents or punctuation. */
function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  return plainText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True for a sentence such as "stop it please", in which only an opt-out word carries meaning. */
function isBareStopRequest(sentence: string): boolean {
  const words = splitWords(sentence);
  const remainder = [...new Set(words.filter(word => !FILLER_WORD.test(word)))].join('');
  return [words.join(''), remainder].some(
    text => OPT_OUT_KEYWORD.test(text) || INFORMAL_OPT_OUT_WORD.test(text),
  );
}

function containsStopRequest(body: string): boolean {
  const text = splitWords(body).join(' ').replace(NON_REQUEST_PATTERN, '');
  return (
    STOP_REQUEST_PATTERNS.some(pattern => pattern.test(text)) ||
    body.split(/[.!?\n]/).some(isBareStopRequest)
  );
}

/** A keyword must be the whole reply, ignoring case, accents, spacing and punctuation. */
export function classifySmsReply(body: string): SmsReplyKind {
  const keyword = splitWords(body).join('');
  if (OPT_OUT_KEYWORD.test(keyword)) {
    return 'optOut';
  }
  if (OPT_IN_KEYWORD.test(keyword)) {
    return 'optIn';
  }
  if (HELP_KEYWORD.test(keyword)) {
    return 'help';
  }
  return containsStopRequest(body) ? 'possibleOptOut' : 'message';
}
