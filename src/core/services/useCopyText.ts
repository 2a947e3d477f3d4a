import {useTranslation} from 'react-i18next';

import {useToast} from '@shared/components';

import {useServices} from './ServicesProvider';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {device} = useServices();
  const toast = useToast();
  return text => {
    device.copyText(text);
    toast.showSuccess(t('common.copied'));
  };
}
