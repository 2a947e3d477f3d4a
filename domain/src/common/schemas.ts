import {z} from 'zod';

export const MAX_NAME_LENGTH = 80;

/** A Firestore document id. The character set excludes "/", so an id cannot address another path. */
export const idSchema = z.string().regex(/^(?!__)[\w+:-]{1,200}$/, 'invalidId');

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
