import {CommandError, getRestrictionLock, getRestrictions} from '@domain';

import {addConsentWrite} from './addConsentWrite';
import {loadContactsByPhone} from './contactLookup';
import {addContactWrites} from './contactWrites';
import {getCollection, retryOnConflict, type CommandHandler} from '../server';

export const setPhoneRestriction: CommandHandler<'setPhoneRestriction'> = (
  context,
  {phone, restriction, isEnabled},
) =>
  retryOnConflict(async () => {
    const previous = (await loadContactsByPhone(context, [phone])).get(phone);
    const consentSnapshot = await getCollection(context, 'phoneConsents').doc(phone).get();
    const consent = consentSnapshot.data() ?? {};
    const {role} = context.member;
    const lock = isEnabled ? null : getRestrictionLock(consent, restriction, role);
    if (lock) {
      throw new CommandError(lock, `Role ${role} cannot clear ${restriction}: ${lock}`);
    }

    const restrictions = {...getRestrictions(consent), [restriction]: isEnabled};
    const batch = context.firestore.batch();
    addConsentWrite(batch, consentSnapshot, restrictions);
    if (previous) {
      addContactWrites(context, batch, [{previous, next: {...previous.contact, ...restrictions}}]);
    }
    await batch.commit();
  });
