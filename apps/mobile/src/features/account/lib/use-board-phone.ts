import { getPhoneUrl } from '@/shared/format/links';
import { useLinkOpener } from '@/shared/lib/use-link-opener';

import { useAccount } from './use-account';

type BoardPhone = { phone: string; callBoard: () => void; error: string | undefined };

/** Returns undefined if the board has published no phone number. */
export function useBoardPhone(): BoardPhone | undefined {
  const { openLink, error } = useLinkOpener();
  const phone = useAccount().data?.association?.phone;
  return phone ? { phone, callBoard: () => openLink(getPhoneUrl(phone)), error } : undefined;
}
