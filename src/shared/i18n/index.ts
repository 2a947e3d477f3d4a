export * from './errorMessages';
export {i18n, LOCALE, type TranslationKey} from './i18n';
export * from './validationMessages';
