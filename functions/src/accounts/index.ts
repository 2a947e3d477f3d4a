import type {ServerFeature} from '../server';
import {finishCodeSignIn, sendEmailCode, sendSmsCode} from './codeSignIn';
import {deleteAccount} from './deleteAccount';
import {getSignInMethods} from './getSignInMethods';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  removePasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './passkeys';
import {finishPhoneVerification, removeSignInPhone, startPhoneVerification} from './signInPhone';
import {finishSsoSignIn, startSsoSignIn} from './ssoSignIn';

export const accountFeature: ServerFeature = {
  commandHandlers: {
    sendEmailCode,
    sendSmsCode,
    finishCodeSignIn,
    startSsoSignIn,
    finishSsoSignIn,
    startPasskeySignIn,
    finishPasskeySignIn,
    getSignInMethods,
    startPhoneVerification,
    finishPhoneVerification,
    removeSignInPhone,
    startPasskeyRegistration,
    finishPasskeyRegistration,
    removePasskey,
    deleteAccount,
  },
};
