import {DateTime} from 'luxon';
import {z} from 'zod';

export const recordId = z.union([z.string().min(1), z.int()]).transform(String);

export const optionalText = z.string().nullish();

/** An ISO 8601 or SQL timestamp as EpochMs. A value without an offset is UTC. */
export const timestamp = z
  .string()
  .transform(text => DateTime.fromISO(text.replace(' ', 'T'), {zone: 'utc'}).toMillis())
  .pipe(z.int());

/** Parses an optional array of objects into the values of one text property. */
export function pluckText(propertyName: string) {
  return z
    .array(z.object({[propertyName]: optionalText}))
    .nullish()
    .transform(items => items?.map(item => item[propertyName]) ?? []);
}

/** Parses {[propertyName]: Item[]} into Item[]. */
export function unwrapList<Item>(propertyName: string, itemSchema: z.ZodType<Item>) {
  return z
    .object({[propertyName]: z.array(itemSchema)})
    .transform(body => body[propertyName] ?? []);
}
