/** One vendor's lookup of Ana Ruiz, id 7, with SAMPLE_VALUES as the credentials. */
export interface LookupExample {
  /** The result of loadAccount. */
  account?: Record<string, string>;
  /** The first request, as formatRequestLine prints it. */
  request: string;
  /** Basic credentials appear decoded. */
  headers: Record<string, string>;
  /** A subset of the first request's JSON body. */
  json?: object;
  /** Response bodies in the vendor's shape, in request order. The last one repeats. */
  responses: unknown[];
  /** The vendor's answer when nothing matches: a body, or a status without a body. */
  emptyResponse: object | 204 | 404;
  url: string | null;
}

export const PHONE = '+14155550132';
export const FORMATTED_PHONE = '(415) 555-0132';
export const SPELLINGS = '+14155550132,+1 415 555 0132,(415) 555-0132,4155550132,415-555-0132';
export const LIKE_PATTERN = '%4%1%5%5%5%5%0%1%3%2%';

export const NAME = 'Ana Ruiz';
export const CAMEL_CASE_NAME = {firstName: 'Ana', lastName: 'Ruiz'};
export const SNAKE_CASE_NAME = {first_name: 'Ana', last_name: 'Ruiz'};

export const BEARER_TOKEN = {Authorization: 'Bearer token'};
export const BEARER_KEY = {Authorization: 'Bearer key'};
export const BEARER_OAUTH = {Authorization: 'Bearer oauth-token'};
