import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/design-system';
import { usePlatform } from '../../hooks/usePlatform';

interface ContactLinks {
  openDialer: (phoneNumber: string) => Promise<void>;
  openMap: (address: string) => Promise<void>;
}

export function useContactLinks(): ContactLinks {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { showToast } = useToast();
  return {
    async openDialer(phoneNumber) {
      if (!(await links.openDialer(phoneNumber))) {
        showToast({ message: t('customers.detail.noDialer'), isError: true });
      }
    },
    async openMap(address) {
      if (!(await links.openMap(address))) {
        showToast({ message: t('customers.detail.noMap'), isError: true });
      }
    },
  };
}
