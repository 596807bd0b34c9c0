// Opens a web page or the dialler, with a toast if the device cannot.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../components';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return url => {
    const message = url.startsWith('tel:')
      ? t('guide.callFailed', { number: url.slice('tel:'.length) })
      : t('guide.linkFailed', { url });
    Linking.openURL(url).catch(() => showToast({ message, tone: 'error' }));
  };
}
